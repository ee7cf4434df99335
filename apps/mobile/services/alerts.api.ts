import type { Alert, Page, Push } from '@potato/core';
import { client } from './client.ts';

export const fetchAlerts = async (cursor: string | null) =>
  (await client.get<Page<Alert>>('/alerts', { params: { cursor } })).data;

export const markAlertRead = async (id: string) =>
  (await client.post<Alert>(`/alerts/${id}/read`, {})).data;

export const collectPushes = async () =>
  (await client.post<Page<Push>>('/push/collect', {})).data.items;
