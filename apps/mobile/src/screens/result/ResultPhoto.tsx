import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../../constants/layout.ts';
import { GlassButton } from '../../components/GlassButton.tsx';
import { StoredPhoto } from '../../components/Photo.tsx';
import { Snapshot } from '../../components/Snapshot.tsx';
import { styles } from './styles/result.styles.ts';

export function ResultPhoto({ uri }: { uri: string }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [enlarged, setEnlarged] = useState(false);
  const label = t('diagnose.yourPhoto');
  const close = () => setEnlarged(false);

  return (
    <View>
      <Snapshot>
        <StoredPhoto small uri={uri} label={label} style={styles.photo} />
      </Snapshot>
      <GlassButton
        icon="expand"
        label={t('result.enlarge')}
        onPress={() => setEnlarged(true)}
        style={styles.enlarge}
      />
      {enlarged && (
        <Modal statusBarTranslucent aria-label={label} onRequestClose={close}>
          <StoredPhoto uri={uri} label={label} fit="contain" style={styles.fullPhoto} />
          <GlassButton
            icon="close"
            label={t('common.close')}
            onPress={close}
            style={[styles.closePhoto, { top: insets.top + space.md }]}
          />
        </Modal>
      )}
    </View>
  );
}
