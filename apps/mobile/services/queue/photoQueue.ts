import type { Analysis } from '@potato/core';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';
import { uploadPhoto } from '../analyses.api.ts';
import { photoFiles } from '../photos/photoFiles';
import { errorCode, ServiceError } from '../serviceError.ts';
import { currentSession } from '../session.store.ts';
import {
  eraseQueuedPhoto,
  readQueuedPhotos,
  writeQueuedPhoto,
  type QueuedPhoto,
} from './queuedPhoto.ts';

type NewPhoto = Pick<QueuedPhoto, 'scope' | 'fieldId' | 'takenAt'> & { uri: string };

interface QueueState {
  photos: QueuedPhoto[];
  /** The share uploaded, for each photo that is on its way. */
  progress: Record<string, number | undefined>;
}

/** Sending the same photo again would get the same answer. */
const REFUSING_STATUSES = [400, 402, 413, 415, 422];

export const isRefusal = (error: unknown): boolean =>
  error instanceof ServiceError && REFUSING_STATUSES.includes(error.status ?? 0);

/** One user's photos. Each is stored before it is sent, and stays until the server has it. */
export function createPhotoQueue(userId: string) {
  const store = createStore<QueueState>(() => ({ photos: [], progress: {} }));
  const deliveries = new Map<string, Promise<Analysis>>();

  const reload = async () => store.setState({ photos: await readQueuedPhotos(userId) });

  const setProgress = (id: string, share: number | undefined) =>
    store.setState(({ progress }) => ({ progress: { ...progress, [id]: share } }));

  async function add({ uri, ...details }: NewPhoto): Promise<QueuedPhoto> {
    const photo: QueuedPhoto = { version: 1, id: randomUUID(), refusal: null, ...details };
    try {
      await photoFiles.keep(photo.id, uri);
      await writeQueuedPhoto(userId, photo);
    } catch {
      throw new ServiceError('phone_full');
    }
    await reload();
    return photo;
  }

  async function discard(id: string): Promise<void> {
    await eraseQueuedPhoto(userId, id);
    await reload();
  }

  async function upload(photo: QueuedPhoto): Promise<Analysis> {
    const session = currentSession();
    if (session?.user.id !== userId) throw new ServiceError('unauthorized');
    try {
      return await uploadPhoto(photo, session.token, (share) => setProgress(photo.id, share));
    } catch (error) {
      const fieldIsGone = photo.fieldId !== null && errorCode(error) === 'not_found';
      if (fieldIsGone) return upload({ ...photo, fieldId: null });
      throw error;
    }
  }

  const isQueued = (id: string) => store.getState().photos.some((photo) => photo.id === id);

  async function deliver(photo: QueuedPhoto): Promise<Analysis> {
    setProgress(photo.id, 0);
    try {
      const analysis = await upload(photo);
      await discard(photo.id);
      return analysis;
    } catch (error) {
      await reload();
      if (isQueued(photo.id)) {
        const refusal = isRefusal(error) ? errorCode(error) : null;
        await writeQueuedPhoto(userId, { ...photo, refusal });
        await reload();
      }
      throw error;
    } finally {
      setProgress(photo.id, undefined);
      deliveries.delete(photo.id);
    }
  }

  function send(photo: QueuedPhoto): Promise<Analysis> {
    const delivery = deliveries.get(photo.id) ?? deliver(photo);
    deliveries.set(photo.id, delivery);
    return delivery;
  }

  /** Sends what is waiting, oldest first. With Pro, that includes what the quota held back. */
  async function flush(onDelivered: (analysis: Analysis) => void): Promise<void> {
    await reload();
    const isPro = currentSession()?.user.plan === 'pro';
    for (const photo of store.getState().photos) {
      const isDue = photo.refusal === null || (isPro && photo.refusal === 'quota_exceeded');
      if (!isDue || deliveries.has(photo.id) || !isQueued(photo.id)) continue;
      // A photo that fails stays listed, and the next flush tries it again.
      await send(photo).then(onDelivered, () => undefined);
    }
  }

  return { store, reload, add, discard, send, flush };
}

export type PhotoQueue = ReturnType<typeof createPhotoQueue>;
