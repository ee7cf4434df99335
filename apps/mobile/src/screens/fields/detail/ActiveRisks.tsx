import type { Alert } from '@potato/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AlertSummary } from '../../../components/AlertSummary.tsx';
import { Card } from '../../../components/Card.tsx';
import { Text } from '../../../components/Text.tsx';
import { styles } from '../styles/fields.styles.ts';

export function ActiveRisks({ alerts = [] }: { alerts?: Alert[] }) {
  const { t } = useTranslation();
  if (alerts.length === 0) return null;
  return (
    <View style={styles.stack}>
      <Text variant="heading">{t('fields.risks')}</Text>
      {alerts.map((alert) => (
        <Card key={alert.id}>
          <AlertSummary alert={alert} />
        </Card>
      ))}
    </View>
  );
}
