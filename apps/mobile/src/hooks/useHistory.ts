import { useMemo } from 'react';
import { fetchHistory, type HistoryFilter } from '../../services/history.api.ts';
import { matches, recordOf } from '../history/historyItem.ts';
import { queryKeys } from './queryKeys.ts';
import { useIsKept } from './useDeletions.ts';
import { usePages } from './usePages.ts';

export const isFiltered = (filter: HistoryFilter): boolean => Object.values(filter).some(Boolean);

const useHistoryPages = (filter: HistoryFilter) =>
  usePages([...queryKeys.history, filter], (cursor) => fetchHistory(filter, cursor), {
    persist: !isFiltered(filter),
  });

/** Keeps the newest items on the phone, for a grower who first opens History with no signal. */
export function useHistoryCache(): void {
  useHistoryPages({});
}

/** When the server cannot be asked, the search runs over what the phone has saved. */
export function useHistory(filter: HistoryFilter) {
  const paged = useHistoryPages(filter);
  const saved = useHistoryPages({}).items;
  const isKept = useIsKept();
  const failed = paged.query.isError;

  const items = useMemo(() => {
    const found = paged.items ?? (failed ? saved?.filter(matches(filter)) : undefined);
    return found?.filter((item) => isKept(recordOf(item).id));
  }, [paged.items, failed, saved, filter, isKept]);

  return { ...paged, items };
}
