import type { Diagnosis } from '@potato/core';
import { upperFirst } from 'es-toolkit';
import type { Reason, Verdict } from '../weighing/verdict.ts';
import { presentFinding } from './presentFinding.ts';
import { presentQuestion } from './presentQuestion.ts';
import { presentReason } from './presentReason.ts';
import type { Speaker } from './speaker.ts';

export function presentVerdict(speaker: Speaker, verdict: Verdict): Diagnosis {
  const lines = (reasons: Reason[]) =>
    reasons.map((reason) => upperFirst(presentReason(speaker, reason, verdict.takenOn)));
  return {
    findings: verdict.findings.map((ranked) => presentFinding(speaker, ranked, verdict.findings)),
    reasons: {
      seen: verdict.seen.map((sign) => upperFirst(speaker.fact(sign, true))),
      inFavour: lines(verdict.inFavour),
      against: lines(verdict.against),
      chart: verdict.chart,
    },
    questions: verdict.questions.map((id) => presentQuestion(speaker, id)),
    extent: verdict.extent,
  };
}
