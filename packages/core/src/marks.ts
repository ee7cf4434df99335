import type { DailyWeather, Outlook } from './api/field.schema.ts';
import type { Stage } from './catalogue.ts';
import { byDate, spellsOf } from './risks.ts';

const HUTTON = { minCelsius: 10, humidHours: 6, days: 2 };
/** The leaves can freeze while the air above them is this mild. */
const GROUND_FROST_CELSIUS = 3;

type MarkedDay = Pick<DailyWeather, 'date' | 'tMin' | 'humidHours'>;
type Marks = Outlook['days'][number]['marks'];

const isHuttonDay = ({ tMin, humidHours }: MarkedDay): boolean =>
  tMin !== null &&
  humidHours !== null &&
  tMin >= HUTTON.minCelsius &&
  humidHours >= HUTTON.humidHours;

/** Wider than the alert rules, and raising nothing. Include yesterday: a Hutton period may begin there. */
export function markDays<Day extends MarkedDay>(
  days: Day[],
  stage: Stage,
): (Day & { marks: Marks })[] {
  const spells = spellsOf(days.filter(isHuttonDay).sort(byDate));
  const huttonDays = new Set(spells.filter(({ length }) => length >= HUTTON.days).flat());
  return days.map((day) => {
    const marks: Marks = [];
    if (huttonDays.has(day)) marks.push('hutton');
    if (day.tMin !== null && day.tMin <= GROUND_FROST_CELSIUS) marks.push('ground_frost');
    return { ...day, marks: stage === 'harvested' ? [] : marks };
  });
}
