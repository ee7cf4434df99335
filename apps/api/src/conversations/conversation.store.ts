import { and, asc, eq } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import { analyses } from '../db/tables/analyses.table.ts';
import { conversations, messages } from '../db/tables/conversations.table.ts';
import { found } from '../errors.ts';

export async function getConversation(db: Database, userId: string, id: string) {
  const rows = await db
    .select({ conversation: conversations })
    .from(conversations)
    .innerJoin(analyses, eq(analyses.id, conversations.analysisId))
    .where(and(eq(conversations.id, id), eq(analyses.userId, userId)));
  return found(rows, 'conversation').conversation;
}

export const listMessages = (db: Database, conversationId: string) =>
  db
    .select()
    .from(messages)
    .where(eq(messages.conversationId, conversationId))
    .orderBy(asc(messages.position));

export const isAnswered = async (db: Database, conversationId: string, retryKey: string) =>
  (await db.$count(
    messages,
    and(eq(messages.conversationId, conversationId), eq(messages.retryKey, retryKey)),
  )) > 0;
