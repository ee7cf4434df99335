import type { LabelAccuracy, Page, RatedAnalysis } from '@potato/core';
import { client } from './client.ts';

export async function fetchRatings(onlyIncorrect: boolean, cursor: string | null) {
  const params = { incorrect: onlyIncorrect || undefined, cursor };
  return (await client.get<Page<RatedAnalysis>>('/admin/ratings', { params })).data;
}

export const fetchAccuracy = async () =>
  (await client.get<Page<LabelAccuracy>>('/admin/accuracy')).data.items;
