// Pairs real photos of other problems with extreme weeks. It reads the results of photos.ts.
import { readFileSync } from 'node:fs';
import type { PastDay } from '@potato/diagnosis';
import { maxBy, meanBy, windowed } from 'es-toolkit';
import { loadKnowledge } from '../../packages/diagnosis/src/knowledge/knowledge.ts';
import { conclude } from '../../packages/diagnosis/src/weighing/conclude.ts';
import { startCase } from '../../packages/diagnosis/src/weighing/evidence.ts';
import { percent } from './figures.ts';
import { isRight, type Outcome } from './photosFigures.ts';
import { EVALUATION_CACHE } from './photosJudges.ts';
import { deBiltDays, inGrowingSeason, roparDays } from './recordedWeather.ts';

const knowledge = loadKnowledge();
const environmental: string[] = knowledge.causes
  .filter(({ category }) => category === 'environmental')
  .map(({ id }) => id);
const outcomes = JSON.parse(readFileSync(`${EVALUATION_CACHE}.json`, 'utf8')) as Outcome[];
const right = outcomes.filter(
  (one) => one.sight && isRight(one) && !environmental.includes(one.labels[0] ?? ''),
);

type Day = Omit<PastDay, 'daysAgo'> & { tMin: number; tMax: number };
const weeks = [deBiltDays().filter(inGrowingSeason), roparDays()].flatMap((days) =>
  windowed<Day>(days, 7),
);
const extremes = {
  coldest: maxBy(weeks, (days) => -meanBy(days, ({ tMin }) => tMin)),
  hottest: maxBy(weeks, (days) => meanBy(days, ({ tMax }) => tMax)),
};

for (const [name, days = []] of Object.entries(extremes)) {
  const weather = days.map((day, index) => ({ ...day, daysAgo: days.length - index }));
  const turned = right.filter(({ scope, sight = null }) =>
    environmental.includes(
      conclude(knowledge, startCase({ scope, sight, weather })).findings[0]?.label ?? '',
    ),
  );
  const span = `${Math.min(...days.map(({ tMin }) => tMin))} to ${Math.max(...days.map(({ tMax }) => tMax))} °C`;
  const sure = turned.filter(({ confidence }) => confidence >= 0.8).length;
  console.log(
    `The ${name} week (${span}) turned ${percent(turned.length, right.length)} of right answers environmental, ${sure} of them from 80% or more`,
  );
}
