import { meanBy, sum, sumBy } from 'es-toolkit';
import { CAUSE_IDS } from '../ids.ts';
import type { Cause, Fact, Knowledge } from '../knowledge/knowledge.ts';
import { FIRM, partOf, type Evidence, type Impression } from './evidence.ts';
import { answerRatio } from './likelihood.ts';

/** Facts read from one message overlap with its impression, so neither counts in full. */
export const WEIGHTS = { readFact: 0.45, impression: 0.8, impressionFloor: 0.004 };
const GUESS_RATIO = 1.5;
const CORRECTED = 0.25;
/** A few words fit many causes, so an impression counts in full only from two facts on. */
const SPARSE = { least: 0.6, eachFact: 0.2 };

export interface StatedFact {
  fact: Fact;
  holds: boolean;
  volunteered: boolean;
  weight: number;
}

/** The grower's facts, without a broad one that a more exact one already brings with it. */
export function statedFacts(
  knowledge: Knowledge,
  { statements, impressions }: Evidence,
): StatedFact[] {
  const stated = [...knowledge.facts.values()].flatMap((fact) => {
    const statement = statements[fact.id];
    return statement && statement.value !== 'unknown' ? [{ fact, ...statement }] : [];
  });
  const implied = new Set(
    stated.flatMap(({ fact, value, certainty }) =>
      value === 'yes' && certainty >= FIRM ? fact.implies : [],
    ),
  );
  return stated
    .filter(({ fact }) => !implied.has(fact.id))
    .map(({ fact, value, certainty, volunteered = false }) => ({
      fact,
      volunteered,
      holds: value === 'yes',
      weight:
        certainty *
        (impressions.some(({ facts }) => facts[fact.id] === value) ? WEIGHTS.readFact : 1),
    }));
}

/** Messages that report the same facts share one voice, and a corrected message loses most of its own. */
function impressionWeight({ facts }: Impression, { impressions, statements }: Evidence): number {
  const reported = Object.entries(facts);
  if (reported.length === 0) return SPARSE.least;
  const share =
    Math.min(1, SPARSE.least + SPARSE.eachFact * reported.length) *
    meanBy(
      reported,
      ([id, value]) => 1 / impressions.filter((other) => other.facts[id] === value).length,
    );
  return reported.some(([id, value]) => statements[id]?.value !== value)
    ? share * CORRECTED
    : share;
}

/** Gives the logarithm of how much all that the grower said speaks for a cause. */
export function growerSupport(knowledge: Knowledge, evidence: Evidence): (cause: Cause) => number {
  const part = partOf(evidence);
  const facts = statedFacts(knowledge, evidence);
  const impressions = evidence.impressions.map((impression) => ({
    causes: impression.causes,
    weight: WEIGHTS.impression * impressionWeight(impression, evidence),
    floor:
      WEIGHTS.impressionFloor +
      Math.max(0, 1 - sum(Object.values(impression.causes))) / CAUSE_IDS.length,
  }));
  return (cause) =>
    sumBy(
      facts,
      ({ fact, holds, weight, volunteered }) =>
        weight * Math.log(answerRatio(cause, fact, part, holds, volunteered)),
    ) +
    sumBy(
      impressions,
      ({ causes, weight, floor }) => weight * Math.log(1 + (causes[cause.id] ?? 0) / floor),
    ) +
    (cause.id === evidence.guess ? Math.log(GUESS_RATIO) : 0);
}
