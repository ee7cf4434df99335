import type { Analysis } from '@potato/core';
import { focusManager } from '@tanstack/react-query';
import { t } from 'i18next';
import { createContext, use, useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import type { PhotoQueue } from '../../services/queue/photoQueue.ts';
import { showToast } from '../components/Toast.tsx';
import { useOpenResult, useStoreAnalysis } from './useAnalysis.ts';
import { useOnline } from './useOnline.ts';
import { useUser } from './useUser.ts';

/** How often to try again while the phone is connected but the server does not answer. */
const RETRY_EVERY_MS = 30_000;

export const PhotoQueueContext = createContext<PhotoQueue | null>(null);

export function usePhotoQueue(): PhotoQueue {
  const queue = use(PhotoQueueContext);
  if (!queue) throw new Error('usePhotoQueue needs a signed-in user');
  return queue;
}

export const useQueuedPhotos = () => useStore(usePhotoQueue().store, (state) => state.photos);

/** The share uploaded, or undefined while the photo is not on its way. */
export const useUploadProgress = (id: string | undefined) =>
  useStore(usePhotoQueue().store, ({ progress }) => (id ? progress[id] : undefined));

/** Says that a queued photo has arrived, without pulling the grower from what they are doing. */
export function useAnnounceDelivery() {
  const storeAnalysis = useStoreAnalysis();
  const openResult = useOpenResult();
  return useCallback(
    (analysis: Analysis) => {
      storeAnalysis(analysis);
      showToast(t('diagnose.queue.sent'), {
        label: t('diagnose.queue.seeResult'),
        onPress: () => openResult(analysis),
      });
    },
    [storeAnalysis, openResult],
  );
}

export function useQueueDelivery(): void {
  const queue = usePhotoQueue();
  const announce = useAnnounceDelivery();
  const online = useOnline();
  const { plan } = useUser();

  useEffect(() => {
    if (!online) return void queue.reload();
    const flush = () => void queue.flush(announce);
    flush();
    const timer = setInterval(flush, RETRY_EVERY_MS);
    const stopWatchingFocus = focusManager.subscribe(flush);
    return () => {
      clearInterval(timer);
      stopWatchingFocus();
    };
  }, [queue, announce, online, plan]);
}
