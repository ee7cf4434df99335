import { z } from 'zod';
import { CATEGORIES, LABELS, REJECT_REASONS, SCOPES, STAGES } from '../catalogue.ts';
import { instantSchema } from './common.schema.ts';
import { diagnosisSchema, findingSchema } from './diagnosis.schema.ts';

export const ratingInputSchema = z.object({
  correct: z.boolean(),
  correctLabel: z.enum(LABELS).nullish(),
  note: z.string().trim().max(1000).nullish(),
});
export type RatingInput = z.infer<typeof ratingInputSchema>;

export const ratingSchema = z.object({
  analysisId: z.uuid(),
  revision: z.int(),
  correct: z.boolean(),
  correctLabel: z.enum(LABELS).nullable(),
  note: z.string().nullable(),
  createdAt: instantSchema,
});
export type Rating = z.infer<typeof ratingSchema>;

export const findingSummarySchema = findingSchema.pick({
  label: true,
  suspect: true,
  name: true,
  confidence: true,
  urgency: true,
});

export const ANALYSIS_STATUSES = [
  'pending',
  'processing',
  'done',
  'unevaluable',
  'failed',
] as const;

export const analysisSchema = diagnosisSchema.extend({
  id: z.uuid(),
  userId: z.uuid(),
  fieldId: z.uuid().nullable(),
  fieldName: z.string().nullable(),
  /** A path on the API, fetched with the bearer token; `?size=small` gives a thumbnail. */
  photoUri: z.string(),
  scope: z.enum(SCOPES),
  stage: z.enum(STAGES).nullable(),
  status: z.enum(ANALYSIS_STATUSES),
  /** Null until the photo has been looked at. */
  evaluable: z.boolean().nullable(),
  rejectReason: z.enum(REJECT_REASONS).nullable(),
  rejectMessage: z.string().nullable(),
  tips: z.array(z.string()),
  countedAsFree: z.boolean(),
  revision: z.int(),
  findings: z.array(
    findingSchema.extend({ id: z.uuid(), analysisId: z.uuid(), revision: z.int() }),
  ),
  /** The first finding of the latest earlier revision that named another cause or urgency. */
  previous: findingSummarySchema.nullable(),
  rating: ratingSchema.nullable(),
  conversationId: z.uuid().nullable(),
  takenAt: instantSchema,
  createdAt: instantSchema,
});
export type Analysis = z.infer<typeof analysisSchema>;

export const damageRecordSchema = z.object({ title: z.string(), text: z.string() });
export type DamageRecord = z.infer<typeof damageRecordSchema>;

export const catalogueEntrySchema = z.object({
  label: z.enum(LABELS),
  category: z.enum(CATEGORIES).nullable(),
  name: z.string(),
  aliases: z.array(z.string()),
});
export type CatalogueEntry = z.infer<typeof catalogueEntrySchema>;
