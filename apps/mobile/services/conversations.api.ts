import type { Conversation, Exchange, MessageInput } from '@potato/core';
import { client, once } from './client.ts';

export const openConversation = async (analysisId: string) =>
  (await client.post<Conversation>(`/analyses/${analysisId}/conversations`, {})).data;

export const fetchConversation = async (id: string) =>
  (await client.get<Conversation>(`/conversations/${id}`)).data;

export const sendMessage = async (id: string, message: MessageInput, key: string) =>
  (await client.post<Exchange>(`/conversations/${id}/messages`, message, { headers: once(key) }))
    .data;
