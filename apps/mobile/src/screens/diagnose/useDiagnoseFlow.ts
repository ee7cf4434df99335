import type { Scope } from '@potato/core';
import { formatISO } from 'date-fns';
import { useRef, useState } from 'react';
import type { PhotoSource } from '../../../services/photos/pickedPhoto.ts';
import { pickPhoto } from '../../../services/photos/pickPhoto';
import { isRefusal } from '../../../services/queue/photoQueue.ts';
import { errorCode } from '../../../services/serviceError.ts';
import { useOpenResult, useStoreAnalysis } from '../../hooks/useAnalysis.ts';
import { useAnnounceDelivery, usePhotoQueue } from '../../hooks/usePhotoQueue.ts';

type Step =
  | { name: 'part' }
  | { name: 'photo'; failure?: string }
  | { name: 'date'; uri: string }
  | { name: 'waiting'; uri: string; photoId: string }
  | { name: 'saved' };

/** From choosing the part to opening the result. */
export function useDiagnoseFlow(
  subject: { scope: Scope; fieldId: string | null },
  isShown: () => boolean,
) {
  const queue = usePhotoQueue();
  const storeAnalysis = useStoreAnalysis();
  const openResult = useOpenResult();
  const announce = useAnnounceDelivery();
  const [step, setStep] = useState<Step>({ name: 'part' });
  const [preparing, setPreparing] = useState(false);
  /** The photo that the grower is waiting for. Once they move on, it no longer steers the screen. */
  const awaited = useRef<string | null>(null);

  function goTo(next: Step) {
    awaited.current = next.name === 'waiting' ? next.photoId : null;
    setStep(next);
  }

  async function deliver(uri: string, takenAt: string) {
    const photo = await queue.add({ ...subject, uri, takenAt });
    goTo({ name: 'waiting', uri, photoId: photo.id });
    setPreparing(false);
    try {
      const analysis = await queue.send(photo);
      const waited = awaited.current === photo.id;
      if (waited) goTo({ name: 'part' });
      if (!waited || !isShown()) return announce(analysis);
      storeAnalysis(analysis);
      openResult(analysis);
    } catch (error) {
      if (awaited.current !== photo.id) return;
      if (errorCode(error) === 'quota_exceeded') return goTo({ name: 'part' });
      if (!isRefusal(error)) return goTo({ name: 'saved' });
      await queue.discard(photo.id);
      throw error;
    }
  }

  async function prepare(work: () => Promise<void>) {
    setPreparing(true);
    await work().catch((error: unknown) => goTo({ name: 'photo', failure: errorCode(error) }));
    setPreparing(false);
  }

  const pick = (source: PhotoSource) =>
    prepare(async () => {
      const picked = await pickPhoto(source);
      if (!picked) return;
      const takenAt = picked.takenAt ?? (source === 'camera' ? formatISO(new Date()) : null);
      if (takenAt) await deliver(picked.uri, takenAt);
      else goTo({ name: 'date', uri: picked.uri });
    });

  const submit = (uri: string, takenAt: string) => prepare(() => deliver(uri, takenAt));

  return { step, preparing, goTo, pick, submit };
}
