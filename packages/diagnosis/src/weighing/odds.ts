import { sum } from 'es-toolkit';
import type { CauseId } from '../ids.ts';
import type { Cause, Knowledge } from '../knowledge/knowledge.ts';

/** A probability for every cause; together they make 1. */
export type Odds = Record<CauseId, number>;

export function oddsFrom({ causes }: Knowledge, weightOf: (cause: Cause) => number): Odds {
  const weights = causes.map((cause) => [cause.id, weightOf(cause)] as const);
  const total = sum(weights.map(([, weight]) => weight));
  return Object.fromEntries(weights.map(([id, weight]) => [id, weight / total])) as Odds;
}

export const likeliestFirst = ({ causes }: Knowledge, odds: Odds): Cause[] =>
  causes.toSorted((one, other) => odds[other.id] - odds[one.id]);
