import type { MessageInput } from '@potato/core';
import { randomUUID } from 'node:crypto';
import { getDiagnosedCase } from '../analyses/analysis.store.ts';
import { refineCase } from '../analyses/revision.store.ts';
import { countUse } from '../auth/rateLimit.store.ts';
import type { Context } from '../context.ts';
import { conversations, messages, type MessageRow } from '../db/tables/conversations.table.ts';
import type { UserRow } from '../db/tables/users.table.ts';
import { found, notFound } from '../errors.ts';
import { spendQuota } from '../users/quota.ts';
import { getConversation, isAnswered, listMessages } from './conversation.store.ts';
import type { Thread } from './presentConversation.ts';

export async function readThread({ db }: Context, user: UserRow, id: string): Promise<Thread> {
  const conversation = await getConversation(db, user.id, id);
  const about = await getDiagnosedCase(db, user.id, conversation.analysisId);
  return { conversation, about, messages: await listMessages(db, id) };
}

/** An analysis has one conversation; opening it again is free. */
export async function openThread(context: Context, user: UserRow, analysisId: string) {
  const { db, diagnoser } = context;
  const { conversationId } = await refineCase(db, user.id, analysisId, {
    think: async ({ evidence, conversationId }) =>
      conversationId ? null : diagnoser.openChat(evidence, user),
    async alsoStore(tx, { reply }, lockedUser) {
      const id = randomUUID();
      const countedAsFree = await spendQuota(tx, lockedUser, 'conversations');
      await tx.insert(conversations).values({ id, analysisId, countedAsFree });
      await tx.insert(messages).values({ conversationId: id, role: 'assistant', text: reply });
    },
  });
  if (!conversationId) throw notFound('conversation');
  return readThread(context, user, conversationId);
}

/** The message, its reply and any revision are stored together, and once for one `retryKey`. */
export async function sendMessage(
  { db, diagnoser }: Context,
  user: UserRow,
  conversationId: string,
  message: MessageInput,
  retryKey: string = randomUUID(),
): Promise<Thread & { reply: MessageRow }> {
  const conversation = await getConversation(db, user.id, conversationId);
  await countUse(db, 'refinements', user.id);
  const about = await refineCase(db, user.id, conversation.analysisId, {
    think: async ({ evidence }) =>
      (await isAnswered(db, conversationId, retryKey))
        ? null
        : diagnoser.chat(evidence, message, user),
    async alsoStore(tx, { reply }) {
      await tx.insert(messages).values([
        { conversationId, role: 'user', text: message.text, contextTags: message.contextTags },
        { conversationId, role: 'assistant', text: reply, retryKey },
      ]);
    },
  });
  const thread = await listMessages(db, conversationId);
  const replies = thread.filter((stored) => stored.retryKey === retryKey);
  return { conversation, about, messages: thread, reply: found(replies, 'conversation') };
}
