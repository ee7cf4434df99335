import type { Finding } from '@potato/core';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.tsx';
import { Text } from '../../components/Text.tsx';
import { UrgencyBadge } from '../../components/UrgencyBadge.tsx';
import { findingName } from '../../i18n/findingName.ts';
import { styles } from './styles/chat.styles.ts';

export function CurrentFinding({ finding, onPress }: { finding: Finding; onPress: () => void }) {
  const { t } = useTranslation();
  const name = findingName(finding);
  const urgency = t(`common.urgency.${finding.urgency}`);
  return (
    <Card
      label={t('chat.current', { name, confidence: finding.confidence, urgency })}
      onPress={onPress}
      style={styles.finding}
    >
      <Text variant="button" color="primary" testID="current-finding" style={styles.findingName}>
        {name} {finding.confidence}%
      </Text>
      <UrgencyBadge urgency={finding.urgency} />
    </Card>
  );
}
