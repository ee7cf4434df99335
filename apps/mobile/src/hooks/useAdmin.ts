import { useQuery } from '@tanstack/react-query';
import { fetchAccuracy, fetchRatings } from '../../services/admin.api.ts';
import { queryKeys } from './queryKeys.ts';
import { usePages } from './usePages.ts';

/** Other people's records are never stored on the operator's phone. */
const UNSTORED = { persist: false };

export const useRatings = (onlyIncorrect: boolean) =>
  usePages(
    [...queryKeys.admin, 'ratings', onlyIncorrect],
    (cursor) => fetchRatings(onlyIncorrect, cursor),
    UNSTORED,
  );

export const useAccuracy = () =>
  useQuery({ queryKey: [...queryKeys.admin, 'accuracy'], queryFn: fetchAccuracy, meta: UNSTORED });
