import { isMoreUrgent, STAGES, type Stage } from '@potato/core';
import type { FactId } from '../ids.ts';
import type { Situation } from '../knowledge/knowledge.schema.ts';
import type { Cause } from '../knowledge/knowledge.ts';
import { recordedFacts, recordShows } from '../weather/weatherFacts.ts';
import { firmAnswer, partOf, seenSigns, type Evidence } from './evidence.ts';

const WIDE_EXTENT = 0.25;

/** What is known for sure, from the photo, the weather record and, above both, the grower. */
export function settledFacts(evidence: Evidence): Map<FactId, boolean> {
  const settled = new Map(seenSigns(evidence).map((sign) => [sign, true]));
  if ((evidence.sight?.extent ?? 0) > WIDE_EXTENT && evidence.scope === 'field')
    settled.set('most_of_crop', true);
  for (const { fact } of recordedFacts(evidence).filter(recordShows)) settled.set(fact, true);
  for (const fact of Object.keys(evidence.statements)) {
    const answer = firmAnswer(evidence, fact);
    if (answer) settled.set(fact, answer === 'yes');
  }
  return settled;
}

/** With no stage, the most urgent situation that any stage would give. */
export function situationOf(
  cause: Cause,
  evidence: Evidence,
  settled: Map<FactId, boolean>,
): Situation {
  const part = partOf(evidence);
  const fitting = cause.situations.filter(
    (situation) =>
      (situation.part ?? part) === part &&
      situation.given.every((fact) => settled.get(fact) === true) &&
      situation.without.every((fact) => settled.get(fact) === false),
  );
  const atStage = (stage: Stage) => fitting.find(({ stages }) => stages?.includes(stage) ?? true);
  const possible = (evidence.stage ? [evidence.stage] : STAGES).map(atStage);
  return fitting
    .filter((situation) => possible.includes(situation))
    .reduce((worst, situation) =>
      isMoreUrgent(worst.urgency, situation.urgency) ? worst : situation,
    );
}
