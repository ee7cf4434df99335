import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '../../../constants/colors.ts';
import { Button } from '../../components/Button.tsx';
import { StepHeader } from '../../components/Header.tsx';
import { Photo } from '../../components/Photo.tsx';
import { ProgressBar } from '../../components/ProgressBar.tsx';
import { Row } from '../../components/Row.tsx';
import { Screen } from '../../components/Screen.tsx';
import { Snapshot } from '../../components/Snapshot.tsx';
import { Text } from '../../components/Text.tsx';
import { useUploadProgress } from '../../hooks/usePhotoQueue.ts';
import { styles } from './styles/diagnose.styles.ts';

interface Props {
  uri: string;
  photoId: string;
  onLeave: () => void;
}

export function WaitingStep({ uri, photoId, onLeave }: Props) {
  const { t } = useTranslation();
  const share = useUploadProgress(photoId) ?? 0;
  const sent = share >= 1;

  return (
    <Screen
      header={<StepHeader step={3} steps={3} />}
      footer={<Button variant="quiet" label={t('diagnose.carryOn')} onPress={onLeave} />}
    >
      <Text variant="title" centred>
        {t('diagnose.waitingTitle')}
      </Text>
      <View style={styles.stage}>
        <Snapshot>
          <Photo uri={uri} label={t('diagnose.yourPhoto')} style={styles.largePhoto} />
        </Snapshot>
      </View>
      <ProgressBar share={share} label={t('diagnose.sending')} />
      <Row style={styles.progressLine}>
        <Text aria-live="polite">{t(sent ? 'diagnose.examining' : 'diagnose.sending')}</Text>
        {sent ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Text variant="button" color="primary">
            {Math.round(share * 100)}%
          </Text>
        )}
      </Row>
    </Screen>
  );
}
