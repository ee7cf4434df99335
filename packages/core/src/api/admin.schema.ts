import { z } from 'zod';
import { LABELS, SCOPES } from '../catalogue.ts';
import { findingSummarySchema, ratingSchema } from './analysis.schema.ts';

export const ratedAnalysisSchema = ratingSchema.extend({
  photoUri: z.string(),
  scope: z.enum(SCOPES),
  /** Those of the revision that was rated. */
  findings: z.array(findingSummarySchema),
});
export type RatedAnalysis = z.infer<typeof ratedAnalysisSchema>;

export const labelAccuracySchema = z.object({
  label: z.enum(LABELS),
  name: z.string(),
  rated: z.int(),
  correct: z.int(),
});
export type LabelAccuracy = z.infer<typeof labelAccuracySchema>;
