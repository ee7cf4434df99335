import type { HistoryItem } from '@potato/core';
import { skipToken, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { useCallback, useEffect } from 'react';
import { deleteHistoryItem } from '../../services/history.api.ts';
import { errorCode } from '../../services/serviceError.ts';
import { showToast, TOAST_MS } from '../components/Toast.tsx';
import { errorText } from '../i18n/errorText.ts';
import { recordOf } from '../history/historyItem.ts';
import { queryKeys } from './queryKeys.ts';
import { useOnline } from './useOnline.ts';
import { changeItems, type Pages } from './usePages.ts';

// A deletion waits in the stored cache while it can be undone, and so outlasts a restart or a
// lost signal. Meanwhile the lists hide its item.
interface Deletion {
  kind: HistoryItem['kind'];
  id: string;
  dueAt: number;
}

/** A little longer than "Undo" is on screen. */
const UNDO_MS = TOAST_MS + 500;

const useDeletions = () =>
  useQuery<Deletion[]>({ queryKey: queryKeys.deletions, queryFn: skipToken }).data;

const withdraw = (queryClient: QueryClient, id: string) =>
  queryClient.setQueryData<Deletion[]>(queryKeys.deletions, (waiting) =>
    waiting?.filter((deletion) => deletion.id !== id),
  );

export function useIsKept() {
  const deletions = useDeletions();
  return useCallback((id: string) => !deletions?.some((each) => each.id === id), [deletions]);
}

export function useDeleteWithUndo() {
  const queryClient = useQueryClient();
  return useCallback(
    (item: HistoryItem) => {
      const { id } = recordOf(item);
      queryClient.setQueryData<Deletion[]>(queryKeys.deletions, (waiting = []) => [
        ...waiting,
        { kind: item.kind, id, dueAt: Date.now() + UNDO_MS },
      ]);
      showToast(t('history.deleted'), {
        label: t('history.undo'),
        onPress: () => withdraw(queryClient, id),
      });
    },
    [queryClient],
  );
}

async function deliver(queryClient: QueryClient, { kind, id }: Deletion): Promise<void> {
  try {
    await deleteHistoryItem(kind, id);
    queryClient.setQueriesData<Pages<HistoryItem>>(
      { queryKey: queryKeys.history },
      changeItems((items) => items.filter((item) => recordOf(item).id !== id)),
    );
    queryClient.removeQueries({ queryKey: queryKeys.analysis(id) });
    const lists = kind === 'alert' ? [queryKeys.alerts, queryKeys.fields] : [queryKeys.analyses];
    await Promise.all(lists.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
  } catch (error) {
    if (errorCode(error) === 'offline') return;
    showToast(t('history.notDeleted', { reason: errorText(error) }));
  }
  withdraw(queryClient, id);
}

export function useDeletionDelivery(): void {
  const queryClient = useQueryClient();
  const next = useDeletions()?.[0];
  const online = useOnline();

  useEffect(() => {
    if (!next || !online) return;
    const timer = setTimeout(() => void deliver(queryClient, next), next.dueAt - Date.now());
    return () => clearTimeout(timer);
  }, [queryClient, next, online]);
}
