import { z } from 'zod';
import { CATEGORIES, FIELD_PATTERNS, LABELS, SUSPECTS, URGENCIES } from '../catalogue.ts';

export const findingSchema = z.object({
  rank: z.int(),
  label: z.enum(LABELS),
  suspect: z.enum(SUSPECTS).nullable(),
  /** The cause, or the suspect, in the user's language. */
  name: z.string(),
  category: z.enum(CATEGORIES).nullable(),
  confidence: z.int().min(0).max(100),
  urgency: z.enum(URGENCIES),
  /** A dangerous suspect: show "Act today" above the badge. */
  actToday: z.boolean(),
  symptoms: z.string(),
  /** What to do now; it begins with `firstAction`. */
  recommendation: z.string(),
  firstAction: z.string(),
  avoid: z.string(),
  confirm: z.string(),
  lookAgain: z.string(),
  recovery: z.string(),
  /** What would mean that it is something else. */
  otherwise: z.string().nullable(),
  /** For a regulated pest, the line on reporting it. */
  reporting: z.string().nullable(),
  /** For an alternative, how to tell it from the first finding. */
  howToTell: z.string().nullable(),
});
export type Finding = z.infer<typeof findingSchema>;

export const questionSchema = z.object({
  id: z.string(),
  text: z.string(),
  options: z.array(
    z.object({ value: z.string(), text: z.string(), pattern: z.enum(FIELD_PATTERNS).nullable() }),
  ),
});
export type Question = z.infer<typeof questionSchema>;

/** A tapped option, or the correction of a fact: its id with `yes`, `no` or `unknown`. */
export const answerSchema = z.object({ questionId: z.string().max(60), value: z.string().max(60) });
export type Answer = z.infer<typeof answerSchema>;

export const takenFactSchema = z.object({
  id: z.string(),
  text: z.string(),
  value: z.enum(['yes', 'no']),
  /** The question to show when the grower corrects it. */
  question: questionSchema,
});
export type TakenFact = z.infer<typeof takenFactSchema>;

/** Temperatures are in °C. */
const chartDaySchema = z.object({
  date: z.iso.date(),
  tMin: z.number().nullable(),
  tMax: z.number().nullable(),
  mark: z.enum(['frost', 'heat']).nullable(),
});
export type ChartDay = z.infer<typeof chartDaySchema>;

const reasonsSchema = z.object({
  seen: z.array(z.string()),
  inFavour: z.array(z.string()),
  against: z.array(z.string()),
  /** Oldest first; empty unless the weather mattered. */
  chart: z.array(chartDaySchema),
});
export type Reasons = z.infer<typeof reasonsSchema>;

/** One revision of a diagnosis, in the user's language and units. */
export const diagnosisSchema = z.object({
  findings: z.array(findingSchema),
  reasons: reasonsSchema,
  /** Up to two that Result asks; answering them is free. */
  questions: z.array(questionSchema),
  /** The damaged share of a wide view, in percent. */
  extent: z.int().nullable(),
});
export type Diagnosis = z.infer<typeof diagnosisSchema>;
