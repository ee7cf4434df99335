import type { Knowledge } from '../knowledge/knowledge.ts';
import { holdBlight, watchBlight } from './blightRule.ts';
import { contextOdds } from './contextOdds.ts';
import type { Evidence } from './evidence.ts';
import { growerSupport } from './growerEvidence.ts';
import { oddsFrom, type Odds } from './odds.ts';
import { photoOdds } from './photoOdds.ts';

/** A pure function of the evidence: the photo, then the stage and weather, then the grower. */
export function weigh(knowledge: Knowledge, evidence: Evidence): Odds {
  const byContext = contextOdds(knowledge, evidence, photoOdds(knowledge, evidence));
  const support = growerSupport(knowledge, evidence);
  const odds = oddsFrom(knowledge, (cause) => byContext[cause.id] * Math.exp(support(cause)));
  return holdBlight(knowledge, odds, watchBlight(evidence, odds));
}
