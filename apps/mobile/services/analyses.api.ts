import type {
  Analysis,
  Answer,
  CatalogueEntry,
  DamageRecord,
  Page,
  Rating,
  RatingInput,
} from '@potato/core';
import { bearer, client, once } from './client.ts';
import { photoFiles } from './photos/photoFiles';
import type { QueuedPhoto } from './queue/queuedPhoto.ts';

/** Long enough for a megabyte over a poor rural connection. */
const UPLOAD_TIMEOUT_MS = 120_000;

export async function uploadPhoto(
  photo: QueuedPhoto,
  token: string,
  onProgress: (share: number) => void,
): Promise<Analysis> {
  const form = new FormData();
  form.append('scope', photo.scope);
  form.append('takenAt', photo.takenAt);
  if (photo.fieldId) form.append('fieldId', photo.fieldId);
  form.append('photo', await photoFiles.formPart(photo.id));

  const response = await client.post<Analysis>('/analyses', form, {
    headers: { ...bearer(token), ...once(photo.id), 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return response.data;
}

/** The server holds the request while the photo is still being looked at. */
export const fetchAnalysis = async (id: string) =>
  (await client.get<Analysis>(`/analyses/${id}`, { params: { wait: true } })).data;

export const sendAnswer = async (id: string, answer: Answer) =>
  (await client.post<Analysis>(`/analyses/${id}/answers`, answer)).data;

export const sendRating = async (id: string, rating: RatingInput) =>
  (await client.post<Rating>(`/analyses/${id}/rating`, rating)).data;

export const fetchDamageRecord = async (id: string) =>
  (await client.get<DamageRecord>(`/analyses/${id}/record`)).data;

export const fetchCatalogue = async () =>
  (await client.get<Page<CatalogueEntry>>('/catalogue')).data.items;
