import { shiftDay, type ChartDay } from '@potato/core';
import type { Cause, Knowledge } from '../knowledge/knowledge.ts';
import { FROSTY_NIGHT, HOT_DAY, recordedFacts, type WeatherFact } from '../weather/weatherFacts.ts';
import { stageRatio, weatherRatio } from './contextOdds.ts';
import { FIRM, firmAnswer, partOf, type Evidence } from './evidence.ts';
import { statedFacts } from './growerEvidence.ts';
import { answerRatio } from './likelihood.ts';
import type { Reason, Verdict } from './verdict.ts';

const WORTH_TELLING = 1.4;
const MOST_REASONS = 5;
const SHORTEST_CHART = 7;
const LONGEST_CHART = 14;

interface Weighed {
  reason: Reason;
  ratio: number;
}

/** The record is quoted when it backs the grower, and dropped when the grower saw otherwise. */
function quotableWeather(evidence: Evidence): WeatherFact[] {
  return recordedFacts(evidence).filter(
    ({ fact, cleared }) => firmAnswer(evidence, fact) !== (cleared > 0 ? 'yes' : 'no'),
  );
}

/** Each piece of evidence, by how much better the first cause explains it than its rivals do. */
export function weighReasons(
  knowledge: Knowledge,
  evidence: Evidence,
  first: Cause,
  rivals: Cause[],
): Weighed[] {
  const part = partOf(evidence);
  const weighed = (reason: Reason, ratioFor: (cause: Cause) => number): Weighed => {
    const own = ratioFor(first);
    // Mild weather speaks against frost, but that is no reason to name some other cause.
    const counts = (ratio: number) => isTelling(ratio) && (ratio > 1 || reason.source === 'grower');
    const [telling = 1] = rivals.map(ratioFor).filter(counts);
    return { reason, ratio: isTelling(own) ? own : own / telling };
  };
  return [
    ...statedFacts(knowledge, evidence)
      .filter(({ fact }) => (evidence.statements[fact.id]?.certainty ?? 0) >= FIRM)
      .map(({ fact, holds }) =>
        weighed({ source: 'grower', fact: fact.id, holds }, (cause) =>
          answerRatio(cause, fact, part, holds),
        ),
      ),
    ...quotableWeather(evidence).map((recorded) =>
      weighed({ source: 'weather', note: recorded.note }, (cause) =>
        weatherRatio(knowledge, cause, recorded),
      ),
    ),
    { reason: { source: 'stage' } as const, ratio: stageRatio(first, evidence) },
  ]
    .filter(({ ratio }) => isTelling(ratio))
    .sort((one, other) => Math.abs(Math.log(other.ratio)) - Math.abs(Math.log(one.ratio)));
}

const isTelling = (ratio: number): boolean => ratio >= WORTH_TELLING || ratio <= 1 / WORTH_TELLING;

function chartOf({ takenOn, weather }: Evidence): ChartDay[] {
  if (!takenOn) return [];
  const days = weather
    .filter(({ daysAgo, tMin, tMax }) => daysAgo >= 0 && (tMin != null || tMax != null))
    .map(({ daysAgo, tMin = null, tMax = null }) => {
      const mark: ChartDay['mark'] =
        (tMin ?? Infinity) <= FROSTY_NIGHT
          ? 'frost'
          : (tMax ?? -Infinity) >= HOT_DAY
            ? 'heat'
            : null;
      return { daysAgo, day: { date: shiftDay(takenOn, -daysAgo), tMin, tMax, mark } };
    })
    .sort((one, other) => one.daysAgo - other.daysAgo);
  // Reach back to the latest marked day, which for a tuber can lie weeks before the photo.
  const end = Math.max(SHORTEST_CHART, days.findIndex(({ day }) => day.mark !== null) + 3);
  return days
    .slice(Math.max(0, end - LONGEST_CHART), end)
    .map(({ day }) => day)
    .reverse();
}

export function explain(
  knowledge: Knowledge,
  evidence: Evidence,
  [first, ...rivals]: Cause[],
): Pick<Verdict, 'inFavour' | 'against' | 'chart'> {
  const weighed = first ? weighReasons(knowledge, evidence, first, rivals) : [];
  const pick = (side: Weighed[]) => side.slice(0, MOST_REASONS).map(({ reason }) => reason);
  const inFavour = pick(weighed.filter(({ ratio }) => ratio > 1));
  const against = pick(weighed.filter(({ ratio }) => ratio < 1));
  const weatherMattered = [...inFavour, ...against].some(({ source }) => source === 'weather');
  return { inFavour, against, chart: weatherMattered ? chartOf(evidence) : [] };
}
