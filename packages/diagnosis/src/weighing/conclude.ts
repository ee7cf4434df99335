import { intersection } from 'es-toolkit';
import type { Knowledge } from '../knowledge/knowledge.ts';
import { watchBlight } from './blightRule.ts';
import { seenSigns, type Evidence } from './evidence.ts';
import { rankFindings } from './findings.ts';
import type { Odds } from './odds.ts';
import { bestQuestions, factsOf } from './questions.ts';
import { explain } from './reasons.ts';
import type { RankedCause, Verdict } from './verdict.ts';
import { weigh } from './weigh.ts';

const RESULT_QUESTIONS = 2;
/** After this many answers, Result leaves further questions to the chat. */
const RESULT_ANSWERS = 4;
const SERIOUS_RIVAL = 10;
const MOST_SIGNS = 4;

/** Result asks only where the deciding fact is one that no photo shows. */
function resultQuestions(
  knowledge: Knowledge,
  evidence: Evidence,
  odds: Odds,
  findings: RankedCause[],
): string[] {
  // A check answered "don't know" stays: the grower comes back to it after 24 hours.
  const { openChecks } = watchBlight(evidence, odds);
  if (openChecks.length > 0) return openChecks;
  const environmentMatters = findings.some(
    ({ cause, confidence }) =>
      cause !== 'uncertain' &&
      knowledge.cause(cause).category === 'environmental' &&
      confidence >= SERIOUS_RIVAL,
  );
  const room = Math.min(RESULT_QUESTIONS, RESULT_ANSWERS - Object.keys(evidence.statements).length);
  if (!environmentMatters || room <= 0) return [];
  const [first, ...others] = bestQuestions(knowledge, evidence, odds);
  if (!first) return [];
  // They show side by side, so they must not ask the same thing.
  const covered = factsOf(knowledge, first);
  const apart = others.filter(
    (other) => intersection(factsOf(knowledge, other), covered).length === 0,
  );
  return [first, ...apart].slice(0, room);
}

export function conclude(knowledge: Knowledge, evidence: Evidence): Verdict {
  const odds = weigh(knowledge, evidence);
  const findings = rankFindings(knowledge, evidence, odds, watchBlight(evidence, odds));
  const named = findings.flatMap(({ cause }) =>
    cause === 'uncertain' ? [] : [knowledge.cause(cause)],
  );
  const extent = evidence.sight?.extent ?? null;
  return {
    format: 1,
    findings,
    seen: seenSigns(evidence).slice(0, MOST_SIGNS),
    ...explain(knowledge, evidence, findings[0]?.cause === 'uncertain' ? [] : named),
    takenOn: evidence.takenOn,
    questions: resultQuestions(knowledge, evidence, odds, findings),
    extent: extent === null ? null : Math.round(100 * extent),
  };
}
