import { LOCALES, messageInputSchema, SCOPES, STAGES, UNITS } from '@potato/core';
import { z } from 'zod';

const idSchema = <const Ids extends readonly string[]>(ids: Ids) =>
  z.string().trim().toLowerCase().pipe(z.enum(ids));

const readingSchema = z.number().nullish();

const pastDaySchema = z.object({
  daysAgo: z.int(),
  tMin: readingSchema,
  tMax: readingSchema,
  humidityAvg: readingSchema,
  precipMm: readingSchema,
  windMaxKmh: readingSchema,
  windDirection: readingSchema,
});

const caseMessageSchema = z.preprocess(
  (message) => (typeof message === 'string' ? { text: message } : message),
  messageInputSchema,
);

export const caseIdSchema = z.object({ id: z.union([z.string(), z.number()]) });

export const caseSchema = caseIdSchema.extend({
  scope: idSchema(SCOPES),
  photo: z.string().nullish(),
  stage: idSchema(STAGES).nullish(),
  lang: idSchema(LOCALES).nullish(),
  units: z.enum(UNITS).nullish(),
  weather: z.array(pastDaySchema).nullish(),
  messages: z.array(caseMessageSchema).nullish(),
});
export type Case = z.infer<typeof caseSchema>;
