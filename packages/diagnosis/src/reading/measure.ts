import { maxBy, minBy } from 'es-toolkit';
import { FROST_DELAY, FROSTY_NIGHT, HOT_DAY } from '../weather/weatherFacts.ts';
import { delayWeight } from '../weather/window.ts';
import { findDaysAgo } from './daysAgo.ts';
import type { Reading } from './reading.ts';
import { findTemperatures } from './temperatures.ts';

const FROST_WORD = /frost|froze|freez|\bice\b|helad|\bhelo\b|escarch|gead|geou|pa+la|पाला|बर्फ/;
/** An old frost still counts a little, as its damage stays on the plant. */
const LEAST_WEIGHT = 0.6;

/** Adds the temperature and the night that the grower gave to the frost or heat that the model read. */
export function withMeasures(facts: Reading['facts'], normalised: string): Reading['facts'] {
  const { frost_night: frost, hot_weather: heat } = facts;
  const temperatures = findTemperatures(normalised).map(({ celsius }) => celsius);
  const measured = { ...facts };
  if (frost?.value === 'yes') {
    const celsius = minBy(
      temperatures.filter((value) => value <= FROSTY_NIGHT),
      (value) => value,
    );
    const [daysAgo] = normalised
      .split(/[.,;!?।] /)
      .filter((clause) => FROST_WORD.test(clause) || findTemperatures(clause).length > 0)
      .flatMap((clause) => findDaysAgo(clause) ?? []);
    const weight = Math.max(LEAST_WEIGHT, delayWeight(daysAgo ?? 0, FROST_DELAY.foliage));
    measured.frost_night = { ...frost, certainty: frost.certainty * weight, celsius, daysAgo };
  }
  if (heat?.value === 'yes') {
    measured.hot_weather = {
      ...heat,
      celsius: maxBy(
        temperatures.filter((value) => value >= HOT_DAY),
        (value) => value,
      ),
    };
  }
  return measured;
}
