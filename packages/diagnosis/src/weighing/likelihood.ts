import type { Part } from '../knowledge/knowledge.schema.ts';
import type { Cause, Fact } from '../knowledge/knowledge.ts';

/** Growers mis-see and mis-tap, so no single answer settles a case. */
const MISSED = 0.1;
const IMAGINED = 0.03;

const toldRate = (rate: number): number => rate * (1 - MISSED) + (1 - rate) * IMAGINED;

const PART_OF_GROUP: Partial<Record<Fact['group'], Part>> = {
  leaf: 'foliage',
  plant: 'foliage',
  tuber: 'tuber',
};

/** How often a grower says yes to this fact when this is the cause. */
export function chanceOfYes(cause: Cause, fact: Fact, part: Part): number {
  const rate = cause.likelihoods.get(fact.id) ?? fact.background;
  // A cause often spares the part that the grower did not ask about.
  const onOtherPart = (PART_OF_GROUP[fact.group] ?? part) !== part;
  return toldRate(onOtherPart ? 0.25 * rate + 0.75 * fact.background : rate);
}

/**
 * How much a fact that holds with this chance speaks for the cause (above 1) or against it.
 * At the fact's background rate it is exactly 1.
 */
export function softRatio(cause: Cause, fact: Fact, chance: number): number {
  const rate = cause.likelihoods.get(fact.id) ?? fact.background;
  const { background } = fact;
  return 1 + ((chance - background) * (rate - background)) / (background * (1 - background));
}

export function answerRatio(cause: Cause, fact: Fact, part: Part, holds: boolean): number {
  const yes = chanceOfYes(cause, fact, part);
  const usualYes = toldRate(fact.background);
  return holds ? yes / usualYes : (1 - yes) / (1 - usualYes);
}
