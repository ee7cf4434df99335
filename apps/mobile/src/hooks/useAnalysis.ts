import type { Analysis, Answer, RatingInput } from '@potato/core';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import {
  fetchAnalysis,
  fetchCatalogue,
  fetchDamageRecord,
  sendAnswer,
  sendRating,
} from '../../services/analyses.api.ts';
import { navigationRef } from '../navigation/routes.ts';
import { queryKeys } from './queryKeys.ts';

const POLL_PAUSE_MS = 1000;

export const isUnderWay = (analysis?: Analysis): boolean =>
  analysis?.status === 'pending' || analysis?.status === 'processing';

/** Caches a changed analysis, and refreshes the lists and the quota that depend on it. */
export function useStoreAnalysis() {
  const queryClient = useQueryClient();
  return useCallback(
    (analysis: Analysis) => {
      queryClient.setQueryData(queryKeys.analysis(analysis.id), analysis);
      for (const queryKey of [queryKeys.history, queryKeys.analyses, queryKeys.user]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
    [queryClient],
  );
}

export function useAnalysis(id: string) {
  const queryClient = useQueryClient();
  const storeAnalysis = useStoreAnalysis();
  return useQuery({
    queryKey: queryKeys.analysis(id),
    queryFn: async ({ queryKey }) => {
      const analysis = await fetchAnalysis(id);
      const wasUnderWay = isUnderWay(queryClient.getQueryData(queryKey));
      if (wasUnderWay && !isUnderWay(analysis)) storeAnalysis(analysis);
      return analysis;
    },
    refetchInterval: ({ state }) => (isUnderWay(state.data) ? POLL_PAUSE_MS : false),
  });
}

/** Opens Result from the copy that a list already holds, which works offline too. */
export function useOpenResult() {
  const queryClient = useQueryClient();
  return useCallback(
    (analysis: Analysis) => {
      queryClient.setQueryData<Analysis>(queryKeys.analysis(analysis.id), (cached) =>
        cached && cached.revision > analysis.revision ? cached : analysis,
      );
      navigationRef.navigate('Result', { analysisId: analysis.id });
    },
    [queryClient],
  );
}

export function useAnswerQuestion(id: string) {
  const queryClient = useQueryClient();
  const storeAnalysis = useStoreAnalysis();
  return useMutation({
    mutationFn: (answer: Answer) => sendAnswer(id, answer),
    onMutate: () => queryClient.cancelQueries({ queryKey: queryKeys.analysis(id) }),
    onSuccess: storeAnalysis,
  });
}

export function useRateAnalysis(analysis: Analysis) {
  const storeAnalysis = useStoreAnalysis();
  return useMutation({
    mutationFn: (rating: RatingInput) => sendRating(analysis.id, rating),
    onSuccess: (rating) => storeAnalysis({ ...analysis, rating }),
  });
}

export const useCatalogue = () =>
  useQuery({ queryKey: queryKeys.catalogue, queryFn: fetchCatalogue });

export const useDamageRecord = ({ id, revision }: Analysis) =>
  useQuery({ queryKey: queryKeys.record(id, revision), queryFn: () => fetchDamageRecord(id) });
