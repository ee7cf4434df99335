import { FREE_ANALYSES } from '@potato/core';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { Row } from '../../components/Row.tsx';
import { Text } from '../../components/Text.tsx';
import { useUser } from '../../hooks/useUser.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { styles } from './styles/diagnose.styles.ts';

export function QuotaLine() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { plan, freeAnalysesUsed } = useUser();
  const left = Math.max(0, FREE_ANALYSES - freeAnalysesUsed);
  const spent = plan === 'free' && left === 0;

  return (
    <Row style={styles.quota}>
      <Text color={spent ? 'danger' : 'muted'} centred>
        {plan === 'pro'
          ? t('diagnose.quotaPro')
          : t('diagnose.quota', { left, total: FREE_ANALYSES })}
      </Text>
      {spent && (
        <Button
          variant="quiet"
          label={t('diagnose.seePro')}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </Row>
  );
}
