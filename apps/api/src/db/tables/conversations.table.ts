import { CONTEXT_TAGS } from '@potato/core';
import { bigint, boolean, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createdAt, primaryId } from '../columns.ts';
import { parentAnalysisId } from './analyses.table.ts';

export const conversations = pgTable('conversations', {
  id: primaryId(),
  analysisId: parentAnalysisId().unique('conversations_analysis_id_unique'),
  countedAsFree: boolean().notNull(),
  createdAt: createdAt(),
});
export type ConversationRow = typeof conversations.$inferSelect;

export const messages = pgTable(
  'messages',
  {
    id: primaryId(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    role: text({ enum: ['user', 'assistant'] }).notNull(),
    text: text().notNull(),
    contextTags: text({ enum: CONTEXT_TAGS }).array().notNull().default([]),
    /** On a reply: names the request that it answered. */
    retryKey: text(),
    createdAt: createdAt(),
  },
  (table) => [uniqueIndex().on(table.conversationId, table.retryKey)],
);
export type MessageRow = typeof messages.$inferSelect;
