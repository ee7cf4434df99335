import { maxBy, minBy, sumBy } from 'es-toolkit';
import type { CauseId, FactId } from '../ids.ts';
import type { Part } from '../knowledge/knowledge.schema.ts';
import { firmAnswer, partOf, type Evidence, type PastDay } from '../weighing/evidence.ts';
import type { WeatherNote } from '../weighing/verdict.ts';
import { groundFrostChance } from './groundFrost.ts';
import { coverage, ramp, readingsOf, type Delay } from './window.ts';

/** What the weather record says about one fact. */
export interface WeatherFact {
  fact: FactId;
  /** The record speaks only to the causes that this weather brings about. */
  causes: CauseId[];
  /** How surely the record shows it. */
  shown: number;
  /** How much of the days that matter the record shows to be free of it. */
  cleared: number;
  note: WeatherNote;
}

/** Leaves blacken within days; a frozen tuber may be found weeks later. */
export const FROST_DELAY: Record<Part, Delay> = {
  foliage: { full: 5, gone: 16 },
  tuber: { full: 21, gone: 46 },
};
/** Scorch takes days, but second growth and heat necrosis take two to six weeks. */
export const HEAT_DELAY: Record<Part, Delay> = {
  foliage: { full: 5, gone: 14 },
  tuber: { full: 42, gone: 50 },
};
const BLIGHT_DELAY: Delay = { full: 8, gone: 16 };
const DROUGHT_DELAY: Delay = { full: 14, gone: 15 };
const GALE_DELAY: Delay = { full: 4, gone: 10 };

export const FROSTY_NIGHT = 3;
/** Hollows can freeze while the air stays this mild, so only warmer nights rule frost out. */
const FROST_FREE_NIGHT = 6;
export const HOT_DAY = 30;
const MILD_DAY = 27;
const WARM_NIGHT = 20;

/** A touch of ground frost does less harm than air below freezing. */
const frostHarm = (tMin: number): number =>
  groundFrostChance(tMin) * (0.6 + 0.4 * ramp(tMin, 1, -2));

function frost(days: PastDay[], part: Part, coarse: boolean): WeatherFact | null {
  const delay = FROST_DELAY[part];
  const nights = readingsOf(days, 'tMin', delay);
  const worst = maxBy(nights, ({ value, weight }) => frostHarm(value) * weight);
  if (!worst) return null;
  const mild = nights.filter(({ value }) => value > FROST_FREE_NIGHT);
  const coldest = minBy(nights, ({ value }) => value) ?? worst;
  const named = coldest.value > FROST_FREE_NIGHT ? coldest : worst;
  return {
    fact: 'frost_night',
    causes: ['frost'],
    shown: frostHarm(worst.value) * worst.weight,
    cleared: coarse || mild.length < nights.length ? 0 : coverage(mild, delay),
    note: {
      kind: mild.length < nights.length ? 'cold_night' : 'mild_nights',
      celsius: named.value,
      daysAgo: named.daysAgo,
    },
  };
}

function hotDays(days: PastDay[], part: Part): WeatherFact | null {
  const delay = HEAT_DELAY[part];
  const highs = readingsOf(days, 'tMax', delay);
  const hottest = maxBy(highs, ({ value }) => value);
  if (!hottest) return null;
  const count = highs.filter(({ value }) => value >= HOT_DAY).length;
  return {
    fact: 'hot_weather',
    causes: ['heat_stress'],
    // Three days of 32 °C count in full, and so does one of 42 °C, but no run of 29 °C.
    shown: Math.min(
      ramp(hottest.value, MILD_DAY, 32),
      sumBy(highs, ({ value, weight }) => ramp(value, MILD_DAY, 42) * weight),
    ),
    cleared: hottest.value > MILD_DAY ? 0 : coverage(highs, delay),
    note:
      count > 0
        ? { kind: 'hot_days', celsius: hottest.value, days: count }
        : { kind: 'warmest_day', celsius: hottest.value, daysAgo: hottest.daysAgo },
  };
}

function warmNights(days: PastDay[], part: Part): WeatherFact | null {
  const nights = readingsOf(days, 'tMin', HEAT_DELAY[part]).filter(
    ({ value }) => value >= WARM_NIGHT,
  );
  if (nights.length === 0) return null;
  return {
    fact: 'warm_nights',
    causes: ['heat_stress'],
    shown: ramp(
      sumBy(nights, ({ weight }) => weight),
      0,
      3,
    ),
    cleared: 0,
    note: { kind: 'warm_nights', celsius: WARM_NIGHT, days: nights.length },
  };
}

/** Dry weather never clears it: dew and irrigation wet leaves too. */
function humidSpell(allDays: PastDay[]): WeatherFact | null {
  // Blight stalls on hot days, however wet.
  const days = allDays.filter(({ tMax }) => (tMax ?? 0) < HOT_DAY);
  const wet = [
    ...readingsOf(days, 'humidityAvg', BLIGHT_DELAY).filter(({ value }) => value >= 85),
    ...readingsOf(days, 'precipMm', BLIGHT_DELAY).filter(({ value }) => value >= 3),
  ];
  const weights = [...new Map(wet.map(({ daysAgo, weight }) => [daysAgo, weight])).values()];
  if (weights.length < 2) return null;
  return {
    fact: 'humid_weather',
    causes: ['late_blight', 'gray_mold'],
    shown: ramp(
      sumBy(weights, (weight) => weight),
      0,
      4,
    ),
    cleared: 0,
    note: { kind: 'humid_spell', days: weights.length },
  };
}

function drySpell(days: PastDay[]): WeatherFact | null {
  const rain = readingsOf(days, 'precipMm', DROUGHT_DELAY);
  if (rain.length < 7 || sumBy(rain, ({ value }) => value) >= 3) return null;
  return {
    fact: 'dry_soil',
    causes: ['heat_stress', 'drought'],
    // The field may be irrigated, so the record alone never settles it.
    shown: 0.6 * coverage(rain, DROUGHT_DELAY),
    cleared: 0,
    note: { kind: 'dry_spell', days: rain.length },
  };
}

/** Wind carries drift, but is no evidence that anyone sprayed. */
function gale(days: PastDay[]): WeatherFact | null {
  const strength = ({ value, weight }: { value: number; weight: number }) =>
    ramp(value, 35, 60) * weight;
  const worst = maxBy(readingsOf(days, 'windMaxKmh', GALE_DELAY), strength);
  if (!worst || strength(worst) === 0) return null;
  return {
    fact: 'strong_wind',
    causes: ['wind_damage'],
    shown: strength(worst),
    cleared: 0,
    note: { kind: 'gale', kmh: worst.value, daysAgo: worst.daysAgo },
  };
}

export function recordedFacts(evidence: Evidence): WeatherFact[] {
  const { weather, coarseLocation } = evidence;
  const part = partOf(evidence);
  return [
    frost(weather, part, coarseLocation),
    hotDays(weather, part),
    warmNights(weather, part),
    humidSpell(weather),
    drySpell(weather),
    gale(weather),
  ].filter((fact) => fact !== null);
}

/** What the grower saw overrides the record, so that the same frost never counts twice. */
export const unstatedWeather = (evidence: Evidence): WeatherFact[] =>
  recordedFacts(evidence).filter(({ fact }) => firmAnswer(evidence, fact) === null);

/** Missing weather leaves the fact at its background rate, where it counts for nothing. */
export const recordedChance = ({ shown, cleared }: WeatherFact, background: number): number =>
  Math.max(shown, background * (1 - cleared));

export const recordShows = ({ shown }: WeatherFact): boolean => shown >= 0.75;
export const recordSettles = (fact: WeatherFact): boolean =>
  recordShows(fact) || fact.cleared === 1;
