import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { Notice } from '../../components/Notice.tsx';
import { usePushStatus } from '../../hooks/usePush.ts';

export function PushBlockedNotice() {
  const { t } = useTranslation();
  if (usePushStatus() !== 'blocked') return null;
  return (
    <Notice tone="warning" icon="notifications-off" text={t('alerts.blocked')}>
      <Button
        variant="outlined"
        label={t('diagnose.openSettings')}
        onPress={() => void Linking.openSettings()}
      />
    </Notice>
  );
}
