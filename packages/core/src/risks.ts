import type { Alert, DailyWeather } from './api/field.schema.ts';
import { STAGES, type RiskLabel, type Stage } from './catalogue.ts';
import { daysBetween, shiftDay } from './days.ts';

/** Today and the six days after. */
export const FORECAST_DAYS = 7;
export const HUMID_PERCENT = 90;
export const LATE_BLIGHT_CELSIUS = { low: 10, high: 25 };
export const EARLY_BLIGHT_CELSIUS = { low: 20, high: 30 };
const FROST_CELSIUS = 0;
const HEAT_CELSIUS = 30;

const LATE_BLIGHT_DAYS = 2;
const LATE_BLIGHT_URGENT_WITHIN_DAYS = 3;
const EARLY_BLIGHT_DAYS = 3;

export type RiskDay = Pick<DailyWeather, 'date' | 'tMin' | 'tMax' | 'humidityAvg'>;

export interface Risk {
  riskLabel: RiskLabel;
  urgency: Alert['urgency'];
  /** The days that meet the rule, in order. */
  days: RiskDay[];
}

interface Rule {
  stages: readonly Stage[];
  /** Null when a reading that the rule needs is missing. */
  meets(day: RiskDay): boolean | null;
}

const RULES: Record<RiskLabel, Rule> = {
  late_blight: {
    stages: ['vegetative', 'tuber_initiation', 'bulking', 'maturation'],
    meets: ({ humidityAvg, tMin, tMax }) =>
      humidityAvg === null || tMin === null || tMax === null
        ? null
        : humidityAvg >= HUMID_PERCENT &&
          tMin >= LATE_BLIGHT_CELSIUS.low &&
          tMax <= LATE_BLIGHT_CELSIUS.high,
  },
  frost: {
    stages: ['vegetative', 'tuber_initiation', 'bulking'],
    meets: ({ tMin }) => (tMin === null ? null : tMin <= FROST_CELSIUS),
  },
  heat_stress: {
    stages: ['bulking'],
    meets: ({ tMax }) => (tMax === null ? null : tMax >= HEAT_CELSIUS),
  },
  early_blight: {
    stages: STAGES.filter((stage) => stage !== 'harvested'),
    meets: ({ humidityAvg, tMax }) =>
      humidityAvg === null || tMax === null
        ? null
        : humidityAvg >= HUMID_PERCENT &&
          tMax >= EARLY_BLIGHT_CELSIUS.low &&
          tMax <= EARLY_BLIGHT_CELSIUS.high,
  },
};

export const byDate = (one: { date: string }, other: { date: string }): number =>
  daysBetween(other.date, one.date);

/** Splits days, which are in order, into runs with no day between them. */
export function spellsOf<Day extends { date: string }>(days: Day[]): Day[][] {
  const spells: Day[][] = [];
  for (const day of days) {
    const spell = spells.at(-1);
    if (spell?.at(-1)?.date === shiftDay(day.date, -1)) spell.push(day);
    else spells.push([day]);
  }
  return spells;
}

/** `warnedOfBlight` are days inside earlier late blight alerts, which never count for early blight. */
export function findRisks(
  weather: RiskDay[],
  stage: Stage,
  today: string,
  warnedOfBlight: string[] = [],
): Risk[] {
  const end = shiftDay(today, FORECAST_DAYS);
  const forecast = weather.filter(({ date }) => date >= today && date < end).sort(byDate);
  const meeting = (label: RiskLabel) =>
    RULES[label].stages.includes(stage) ? forecast.filter(RULES[label].meets) : [];

  const blightSpells = spellsOf(meeting('late_blight')).filter(
    ({ length }) => length >= LATE_BLIGHT_DAYS,
  );
  const blightDates = [...warnedOfBlight, ...blightSpells.flat().map(({ date }) => date)];
  const humidDays = meeting('early_blight').filter(({ date }) => !blightDates.includes(date));
  const isSoon = ({ date }: RiskDay) => daysBetween(today, date) < LATE_BLIGHT_URGENT_WITHIN_DAYS;
  const risk = (riskLabel: RiskLabel, urgency: Risk['urgency'], days: RiskDay[]) => ({
    riskLabel,
    urgency,
    days,
  });

  return [
    ...blightSpells.map((days) =>
      risk('late_blight', days.some(isSoon) ? 'URGENT' : 'MEDIUM', days),
    ),
    ...spellsOf(meeting('frost')).map((days) => risk('frost', 'URGENT', days)),
    ...spellsOf(meeting('heat_stress')).map((days) => risk('heat_stress', 'MEDIUM', days)),
    ...(humidDays.length >= EARLY_BLIGHT_DAYS ? [risk('early_blight', 'MONITOR', humidDays)] : []),
  ];
}

/** The crop has left the stages at risk, or the forecast now rules out every day still to come. */
export function hasLapsed(
  { riskLabel, days }: Risk,
  weather: RiskDay[],
  stage: Stage,
  today: string,
): boolean {
  const { stages, meets } = RULES[riskLabel];
  const isRuledOut = ({ date }: RiskDay) =>
    date < today || weather.some((day) => day.date === date && meets(day) === false);
  return !stages.includes(stage) || days.every(isRuledOut);
}
