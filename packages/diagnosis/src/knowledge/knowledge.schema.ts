import { CATEGORIES, LOCALES, STAGES, URGENCIES } from '@potato/core';
import { z } from 'zod';
import { CAUSE_IDS } from '../ids.ts';

export const textSchema = z.record(z.enum(LOCALES), z.string().min(1));
export type Text = z.infer<typeof textSchema>;

export const PARTS = ['foliage', 'tuber'] as const;
export type Part = (typeof PARTS)[number];

export const FACT_GROUPS = [
  'leaf',
  'plant',
  'tuber',
  'creature',
  'pattern',
  'timing',
  'weather',
  'history',
  'situation',
] as const;
export type FactGroup = (typeof FACT_GROUPS)[number];

export const factSchema = z.strictObject({
  /** How often it holds when it has nothing to do with the cause. */
  background: z.number().gt(0).lt(1),
  /** Broader facts that this one brings with it, and that then count only once. */
  implies: z.array(z.string()).default([]),
  /** Lower-case phrases that fit in a list, such as "white down under the leaves". */
  present: textSchema,
  absent: textSchema,
  /** A question to which "yes" means that the fact holds. */
  question: textSchema,
});

/** What a grower may ask about any cause. */
export const TOPICS = [
  'recovery',
  'yield',
  'spread',
  'spraying',
  'organic',
  'eating',
  'selling',
  'seed',
  'storing',
  'prevention',
] as const;
export type Topic = (typeof TOPICS)[number];

const factIds = z.array(z.string()).default([]);

/** The first situation whose conditions all hold gives the urgency, and may replace texts. */
const situationSchema = z.strictObject({
  id: z.string(),
  part: z.enum(PARTS).optional(),
  stages: z.array(z.enum(STAGES)).optional(),
  /** Facts that must be known to hold. */
  given: factIds,
  /** Facts that must be known not to hold. */
  without: factIds,
  urgency: z.enum(URGENCIES),
  symptoms: textSchema.optional(),
  action: textSchema.optional(),
  avoid: textSchema.optional(),
  confirm: textSchema.optional(),
  lookAgain: textSchema.optional(),
  recovery: textSchema.optional(),
});
export type Situation = z.infer<typeof situationSchema>;

export const causeSchema = z.strictObject({
  category: z.enum(CATEGORIES).nullable(),
  prevalence: z.enum(['common', 'occasional', 'rare']),
  parts: z.array(z.enum(PARTS)).min(1),
  /** The stages at which it is usually noticed. */
  stages: z.array(z.enum(STAGES)).min(1),
  /** How often each fact holds when this is the cause. Others hold at their background rate. */
  facts: z.strictObject({
    always: factIds,
    usually: factIds,
    sometimes: factIds,
    seldom: factIds,
    rarely: factIds,
  }),
  lookAlikes: z.array(z.enum(CAUSE_IDS)),
  /** A suspect for which the usual MONITOR is unsafe. */
  actToday: z.boolean().default(false),
  regulated: z.boolean().default(false),
  name: textSchema,
  /** What growers call it, lower case; Hindi in both scripts. */
  aliases: z.record(z.enum(LOCALES), z.array(z.string())),
  symptoms: textSchema,
  /** The one thing to look for that sets it apart from its look-alikes. */
  tell: textSchema,
  /** What to do now. The first sentence stands alone as the first action. */
  action: textSchema,
  avoid: textSchema,
  confirm: textSchema,
  lookAgain: textSchema,
  /** What would mean that it is something else. */
  otherwise: textSchema.optional(),
  /** What to sample and keep as evidence. */
  sampling: textSchema.optional(),
  /** The last one has no conditions. */
  situations: z.array(situationSchema).min(1),
  /** A text of its own, or the key of a common one in `data/answers/<topic>.yaml`. */
  answers: z.record(z.enum(TOPICS), z.union([z.string(), textSchema])),
  sources: z.array(z.url()),
});

export const choiceSchema = z.strictObject({
  question: textSchema,
  facts: z.array(z.string()).min(2),
  /** Whether "none of these" is an answer. */
  deniable: z.boolean().default(false),
  /** Asked only about this part. */
  part: z.enum(PARTS).optional(),
  /** Asked only once one of these facts holds. */
  after: factIds,
});
