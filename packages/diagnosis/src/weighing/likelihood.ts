import type { Part } from '../knowledge/knowledge.schema.ts';
import type { Cause, Fact } from '../knowledge/knowledge.ts';

/** Growers mis-see and mis-tap, so no single answer settles a case. */
const ERRORS = { missed: 0.25, agreedTo: 0.06, volunteered: 0.012 };

const toldRate = (rate: number, volunteered: boolean): number =>
  rate * (1 - ERRORS.missed) + (1 - rate) * (volunteered ? ERRORS.volunteered : ERRORS.agreedTo);

const PART_OF_GROUP: Partial<Record<Fact['group'], Part>> = {
  leaf: 'foliage',
  plant: 'foliage',
  tuber: 'tuber',
};

/** How often a grower says yes to this fact when this is the cause. */
export function chanceOfYes(cause: Cause, fact: Fact, part: Part, volunteered = false): number {
  const rate = cause.likelihoods.get(fact.id) ?? fact.background;
  // A cause often spares the part that the grower did not ask about.
  const onOtherPart = (PART_OF_GROUP[fact.group] ?? part) !== part;
  return toldRate(onOtherPart ? 0.25 * rate + 0.75 * fact.background : rate, volunteered);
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

export function answerRatio(
  cause: Cause,
  fact: Fact,
  part: Part,
  holds: boolean,
  volunteered = false,
): number {
  const yes = chanceOfYes(cause, fact, part, volunteered);
  const usualYes = toldRate(fact.background, volunteered);
  return holds ? yes / usualYes : (1 - yes) / (1 - usualYes);
}
