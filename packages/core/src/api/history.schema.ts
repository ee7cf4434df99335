import { z } from 'zod';
import { analysisSchema } from './analysis.schema.ts';
import { alertSchema } from './field.schema.ts';

export const historyItemSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('analysis'), analysis: analysisSchema }),
  z.object({ kind: z.literal('alert'), alert: alertSchema }),
]);
export type HistoryItem = z.infer<typeof historyItemSchema>;
