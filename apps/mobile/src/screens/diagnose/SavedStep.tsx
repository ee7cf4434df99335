import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { StepHeader } from '../../components/Header.tsx';
import { PendingPhotos } from '../../components/PendingPhotos.tsx';
import { Screen } from '../../components/Screen.tsx';
import { EmptyState } from '../../components/States.tsx';
import { useQueuedPhotos } from '../../hooks/usePhotoQueue.ts';

export function SavedStep({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const allSent = useQueuedPhotos().length === 0;

  useEffect(() => {
    if (allSent) onDone();
  }, [allSent, onDone]);

  return (
    <Screen
      header={<StepHeader step={3} steps={3} onBack={onDone} />}
      footer={<Button icon="camera" label={t('diagnose.queue.another')} onPress={onDone} />}
    >
      <EmptyState
        mood="asleep"
        title={t('diagnose.queue.savedTitle')}
        text={t('diagnose.queue.savedText')}
      />
      <PendingPhotos />
    </Screen>
  );
}
