// Fits the ground frost curve on five De Bilt summers, and reports the shipped one on the other five.
import { intersection, minBy, range, sumBy } from 'es-toolkit';
import { groundFrostChance } from '../../packages/diagnosis/src/weather/groundFrost.ts';
import { percent } from './figures.ts';
import { deBiltDays, inGrowingSeason } from './recordedWeather.ts';

const FIRST_TEST_YEAR = '2015';

const nights = deBiltDays().filter(inGrowingSeason);
const fitting = nights.filter(({ date }) => date < FIRST_TEST_YEAR);
const testing = nights.filter(({ date }) => date >= FIRST_TEST_YEAR);

const curves = range(10, 50).flatMap((midpoint) =>
  range(5, 30).map((steepness) => ({ midpoint: midpoint / 10, steepness: steepness / 10 })),
);
const fitted = minBy(curves, (curve) =>
  sumBy(fitting, ({ tMin, groundMin }) => {
    const chance = groundFrostChance(tMin, curve);
    return -Math.log(groundMin < 0 ? chance : 1 - chance);
  }),
);
console.log('Ground frost, De Bilt, April to October\n  best curve on 2010-2014:', fitted);

function tally(days: typeof nights, threshold: number) {
  const frosts = days.filter(({ groundMin }) => groundMin < 0);
  const called = days.filter(({ tMin }) => groundFrostChance(tMin) >= threshold);
  return {
    frosts: frosts.length,
    called: called.length,
    both: intersection(frosts, called).length,
  };
}

// The highest chance that still catches nine frosts in ten on the fitting years.
const threshold =
  range(95, 0, -5)
    .map((step) => step / 100)
    .find((chance) => tally(fitting, chance).both >= 0.9 * tally(fitting, chance).frosts) ?? 0;

console.log(`  called frosty from a chance of ${threshold}, as chosen on 2010-2014`);

for (const [years, days] of [
  ['2010-2014', fitting],
  ['2015-2019, held out', testing],
] as const) {
  for (const chance of [threshold, 0.4, 0.5]) {
    const { frosts, called, both } = tally(days, chance);
    console.log(
      `  ${years}, from ${chance}: caught ${percent(both, frosts)}, right ${percent(both, called)}`,
    );
  }
}
