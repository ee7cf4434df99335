import type { Analysis, MessageInput } from '@potato/core';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import {
  fetchConversation,
  openConversation,
  sendMessage,
} from '../../services/conversations.api.ts';
import { useAppNavigation } from '../navigation/routes.ts';
import { queryKeys } from './queryKeys.ts';
import { useStoreAnalysis } from './useAnalysis.ts';

export const useConversation = (id: string) =>
  useQuery({ queryKey: queryKeys.conversation(id), queryFn: () => fetchConversation(id) });

/** A thread that exists opens at once, offline too. Only a new one asks the server. */
export function useOpenChat(analysis: Analysis) {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const storeAnalysis = useStoreAnalysis();
  return useMutation({
    mutationFn: async () => {
      if (analysis.conversationId) return analysis.conversationId;
      const conversation = await openConversation(analysis.id);
      queryClient.setQueryData(queryKeys.conversation(conversation.id), conversation);
      storeAnalysis({ ...analysis, conversationId: conversation.id });
      return conversation.id;
    },
    onSuccess: (conversationId) =>
      navigation.navigate('Chat', { conversationId, analysisId: analysis.id }),
  });
}

export function useSendMessage(id: string) {
  const queryClient = useQueryClient();
  const storeAnalysis = useStoreAnalysis();
  /** A message keeps its key until it is answered, so that sending it again stores it once. */
  const unanswered = useRef(new Map<string, string>());

  return useMutation({
    mutationFn: async (message: MessageInput) => {
      const content = JSON.stringify(message);
      const key = unanswered.current.get(content) ?? randomUUID();
      unanswered.current.set(content, key);
      const exchange = await sendMessage(id, message, key);
      unanswered.current.clear();
      return exchange;
    },
    onMutate: () => queryClient.cancelQueries({ queryKey: queryKeys.conversation(id) }),
    onSuccess: ({ conversation, analysis }) => {
      queryClient.setQueryData(queryKeys.conversation(id), conversation);
      storeAnalysis(analysis);
    },
  });
}
