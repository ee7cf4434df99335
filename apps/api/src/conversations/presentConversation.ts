import type { Conversation, Message } from '@potato/core';
import type { Diagnoser, Voice } from '@potato/diagnosis';
import type { DiagnosedCase } from '../analyses/analysis.store.ts';
import type { ConversationRow, MessageRow } from '../db/tables/conversations.table.ts';

export interface Thread {
  conversation: ConversationRow;
  messages: MessageRow[];
  about: DiagnosedCase;
}

export const presentMessage = (message: MessageRow): Message => ({
  id: message.id,
  conversationId: message.conversationId,
  role: message.role,
  text: message.text,
  contextTags: message.contextTags,
  createdAt: message.createdAt.toISOString(),
});

export const presentConversation = (
  diagnoser: Diagnoser,
  { conversation, messages, about }: Thread,
  voice: Voice,
): Conversation => ({
  ...conversation,
  userId: about.analysis.userId,
  createdAt: conversation.createdAt.toISOString(),
  messages: messages.map(presentMessage),
  ...diagnoser.presentChat(about.evidence, voice),
});
