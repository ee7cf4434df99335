import type { Field, FieldInput } from '@potato/core';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import {
  createField,
  deleteField,
  fetchFields,
  fetchOutlook,
  fetchRecentAnalyses,
  searchPlaces,
  updateField,
} from '../../services/fields.api.ts';
import { queryKeys } from './queryKeys.ts';

/** The server fetches a saved field's weather in the background, so the app looks a few times. */
const LOOK_AGAIN_AFTER_MS = [1000, 3000, 8000, 25_000];

export const useFields = () => useQuery({ queryKey: queryKeys.fields, queryFn: fetchFields });

export const useOutlook = (fieldId: string) =>
  useQuery({ queryKey: queryKeys.outlook(fieldId), queryFn: () => fetchOutlook(fieldId) });

export const useRecentAnalyses = (fieldId: string) =>
  useQuery({
    queryKey: [...queryKeys.analyses, fieldId],
    queryFn: () => fetchRecentAnalyses(fieldId),
  });

export const usePlaces = (search: string) =>
  useQuery({
    queryKey: queryKeys.places(search),
    queryFn: () => searchPlaces(search),
    enabled: search !== '',
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });

/** Refreshes everything that shows a field's name, weather or alerts. */
export function refreshFields(queryClient: QueryClient): void {
  const { fields, alerts, history, analyses } = queryKeys;
  for (const queryKey of [fields, alerts, history, analyses]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

function storeField(queryClient: QueryClient, saved: Field): void {
  queryClient.setQueryData<Field[]>(queryKeys.fields, (fields = []) =>
    fields.some(({ id }) => id === saved.id)
      ? fields.map((field) => (field.id === saved.id ? saved : field))
      : [saved, ...fields],
  );
  for (const wait of LOOK_AGAIN_AFTER_MS) setTimeout(() => refreshFields(queryClient), wait);
}

/** Without an id it adds a field, and only one however often a lost reply makes it try again. */
export function useSaveField(id?: string) {
  const queryClient = useQueryClient();
  const [key] = useState(randomUUID);
  return useMutation({
    mutationFn: (input: FieldInput) => (id ? updateField(id, input) : createField(input, key)),
    onSuccess: (field) => storeField(queryClient, field),
  });
}

export function useDeclareStage(id: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (stage: Field['stage']) => updateField(id, { stage }),
    onSuccess: (field) => storeField(queryClient, field),
  });
}

export function useDeleteField(id: string, onDeleted: () => void) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteField(id),
    onSuccess: () => {
      onDeleted();
      queryClient.setQueryData<Field[]>(queryKeys.fields, (fields) =>
        fields?.filter((field) => field.id !== id),
      );
      queryClient.removeQueries({ queryKey: queryKeys.outlook(id) });
      refreshFields(queryClient);
    },
  });
}
