import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/layout.ts';
import type { QueuedPhoto } from '../../services/queue/queuedPhoto.ts';
import { useFormat } from '../hooks/useFormat.ts';
import { useOnline } from '../hooks/useOnline.ts';
import {
  useAnnounceDelivery,
  usePhotoQueue,
  useQueuedPhotos,
  useUploadProgress,
} from '../hooks/usePhotoQueue.ts';
import { errorText, textForCode } from '../i18n/errorText.ts';
import { Button } from './Button.tsx';
import { Card } from './Card.tsx';
import { confirm } from './ConfirmDialog.tsx';
import { IconButton } from './IconButton.tsx';
import { WaitingPhoto } from './Photo.tsx';
import { ProgressBar } from './ProgressBar.tsx';
import { Text } from './Text.tsx';
import { showToast } from './Toast.tsx';

function PendingPhoto({ photo }: { photo: QueuedPhoto }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const queue = usePhotoQueue();
  const announce = useAnnounceDelivery();
  const progress = useUploadProgress(photo.id);
  const sending = progress !== undefined;

  const send = () => queue.send(photo).then(announce, (error) => showToast(errorText(error)));

  async function discard() {
    const confirmed = await confirm({
      title: t('diagnose.queue.discard'),
      text: t('diagnose.queue.discardText'),
      confirmLabel: t('common.delete'),
    });
    if (confirmed) await queue.discard(photo.id);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <WaitingPhoto id={photo.id} style={styles.thumbnail} />
        <View style={styles.words}>
          <Text variant="strong" color="warning">
            {t(sending ? 'diagnose.sending' : 'diagnose.queue.pending')}
          </Text>
          <Text variant="small" color="muted">
            {t(`common.scope.${photo.scope}`)} · {format.dateTime(photo.takenAt)}
          </Text>
        </View>
        <IconButton
          icon="trash-outline"
          color="muted"
          label={t('diagnose.queue.discard')}
          disabled={sending}
          onPress={discard}
        />
      </View>
      {sending && <ProgressBar share={progress} label={t('diagnose.sending')} />}
      {!sending && photo.refusal !== null && <Text>{textForCode(photo.refusal)}</Text>}
      {!sending && online && (
        <Button variant="outlined" label={t('diagnose.queue.sendNow')} onPress={send} />
      )}
    </Card>
  );
}

/** The photos that still wait on this phone. Shows nothing when there are none. */
export function PendingPhotos() {
  const { t } = useTranslation();
  const photos = useQueuedPhotos();
  if (photos.length === 0) return null;
  return (
    <View style={styles.list}>
      <Text variant="heading">{t('diagnose.queue.title')}</Text>
      {photos.map((photo) => (
        <PendingPhoto key={photo.id} photo={photo} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  card: { padding: space.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  thumbnail: { width: 56, height: 56, borderRadius: radius.button },
  words: { flex: 1 },
});
