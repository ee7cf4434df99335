import type { Analysis, Field, FieldInput, Outlook, Page, Place } from '@potato/core';
import { client, once } from './client.ts';
import { erase } from './erase.ts';

const RECENT_ANALYSES = 3;

export async function fetchFields(): Promise<Field[]> {
  const fields: Field[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Field> = (await client.get('/fields', { params: { cursor } })).data;
    fields.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return fields;
}

export const createField = async (input: FieldInput, key: string) =>
  (await client.post<Field>('/fields', input, { headers: once(key) })).data;

export const updateField = async (id: string, patch: Partial<FieldInput>) =>
  (await client.patch<Field>(`/fields/${id}`, patch)).data;

export const deleteField = (id: string) => erase(`/fields/${id}`);

export const fetchOutlook = async (id: string) =>
  (await client.get<Outlook>(`/fields/${id}/outlook`)).data;

export async function fetchRecentAnalyses(fieldId: string) {
  const params = { fieldId, limit: RECENT_ANALYSES };
  return (await client.get<Page<Analysis>>('/analyses', { params })).data.items;
}

export const searchPlaces = async (q: string) =>
  (await client.get<Page<Place>>('/geo/search', { params: { q } })).data.items;
