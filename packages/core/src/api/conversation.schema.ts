import { z } from 'zod';
import { CONTEXT_TAGS } from '../catalogue.ts';
import { MAX_MESSAGE_LENGTH } from '../limits.ts';
import { analysisSchema } from './analysis.schema.ts';
import { instantSchema } from './common.schema.ts';
import { answerSchema, questionSchema, takenFactSchema } from './diagnosis.schema.ts';

export const messageInputSchema = z
  .object({
    text: z
      .string()
      .trim()
      .max(MAX_MESSAGE_LENGTH, `A message may hold at most ${MAX_MESSAGE_LENGTH} characters`)
      .default(''),
    contextTags: z.array(z.enum(CONTEXT_TAGS)).max(CONTEXT_TAGS.length).default([]),
    /** With an answer, `text` is only what the thread shows, and is not read. */
    answer: answerSchema.optional(),
  })
  .refine((message) => message.text || message.contextTags.length > 0 || message.answer, {
    message: 'A message needs text, a context tag or an answer',
  });
export type MessageInput = z.infer<typeof messageInputSchema>;

const messageSchema = z.object({
  id: z.uuid(),
  conversationId: z.uuid(),
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  contextTags: z.array(z.enum(CONTEXT_TAGS)),
  createdAt: instantSchema,
});
export type Message = z.infer<typeof messageSchema>;

export const conversationSchema = z.object({
  id: z.uuid(),
  analysisId: z.uuid(),
  userId: z.uuid(),
  countedAsFree: z.boolean(),
  createdAt: instantSchema,
  /** Oldest first, beginning with the assistant's opening. */
  messages: z.array(messageSchema),
  /** The question that the last reply ends with, and its answers to tap. */
  question: questionSchema.nullable(),
  facts: z.array(takenFactSchema),
});
export type Conversation = z.infer<typeof conversationSchema>;

export const exchangeSchema = z.object({
  reply: messageSchema,
  analysis: analysisSchema,
  conversation: conversationSchema,
});
export type Exchange = z.infer<typeof exchangeSchema>;
