import type { HistoryItem, Page, Urgency } from '@potato/core';
import { client } from './client.ts';
import { erase } from './erase.ts';

export interface HistoryFilter {
  q?: string;
  fieldId?: string;
  urgency?: Urgency;
}

const PATHS = { analysis: '/analyses', alert: '/alerts' } as const;

export const fetchHistory = async (filter: HistoryFilter, cursor: string | null) =>
  (await client.get<Page<HistoryItem>>('/history', { params: { ...filter, cursor } })).data;

export const deleteHistoryItem = (kind: HistoryItem['kind'], id: string) =>
  erase(`${PATHS[kind]}/${id}`);
