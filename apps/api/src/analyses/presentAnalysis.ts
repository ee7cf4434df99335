import type { Analysis, Diagnosis, Locale } from '@potato/core';
import type { Diagnoser, RankedCause, Voice } from '@potato/diagnosis';
import { v5 as derivedId } from 'uuid';
import { presentRating } from '../ratings/rating.store.ts';
import type { StoredCase } from './analysis.store.ts';

const NO_DIAGNOSIS: Diagnosis = {
  findings: [],
  reasons: { seen: [], inFavour: [], against: [], chart: [] },
  questions: [],
  extent: null,
};

const EVALUABLE = { pending: null, processing: null, failed: null, done: true, unevaluable: false };

export const summariseFinding = (diagnoser: Diagnoser, finding: RankedCause, locale: Locale) => ({
  label: finding.label,
  suspect: finding.suspect,
  name: diagnoser.nameOf(finding.cause, locale),
  confidence: finding.confidence,
  urgency: finding.urgency,
});

export function presentAnalysis(diagnoser: Diagnoser, stored: StoredCase, voice: Voice): Analysis {
  const { analysis, verdict, rating } = stored;
  const { id, revision, rejectReason, previous } = analysis;
  const diagnosis = verdict ? diagnoser.present(verdict, voice) : NO_DIAGNOSIS;
  const rejection = rejectReason && diagnoser.presentRejection(rejectReason, voice.locale);
  return {
    id,
    userId: analysis.userId,
    fieldId: analysis.fieldId,
    fieldName: stored.field?.name ?? null,
    photoUri: `/analyses/${id}/photo`,
    scope: analysis.scope,
    stage: analysis.stage,
    status: analysis.status,
    evaluable: EVALUABLE[analysis.status],
    rejectReason,
    rejectMessage: rejection?.message ?? null,
    tips: rejection?.tips ?? [],
    countedAsFree: analysis.countedAsFree,
    revision,
    ...diagnosis,
    findings: diagnosis.findings.map((finding) => ({
      ...finding,
      id: derivedId(`${revision}.${finding.rank}`, id),
      analysisId: id,
      revision,
    })),
    previous: previous && summariseFinding(diagnoser, previous, voice.locale),
    rating: rating && presentRating(rating),
    conversationId: stored.conversationId,
    takenAt: analysis.takenAt.toISOString(),
    createdAt: analysis.createdAt.toISOString(),
  };
}
