import type { Finding } from '@potato/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card.tsx';
import { Row } from '../../components/Row.tsx';
import { Text } from '../../components/Text.tsx';
import { UrgencyBadge } from '../../components/UrgencyBadge.tsx';
import { findingName } from '../../i18n/findingName.ts';
import { styles } from './styles/result.styles.ts';

export function Alternatives({ findings }: { findings: Finding[] }) {
  const { t } = useTranslation();
  if (findings.length === 0) return null;
  return (
    <View testID="alternatives" style={styles.group}>
      <Text variant="heading">{t('result.alternatives')}</Text>
      {findings.map((finding) => (
        <Card key={finding.rank}>
          <View style={styles.candidate}>
            <Text variant="strong" style={styles.fill}>
              {finding.suspect ? finding.name : findingName(finding)}
            </Text>
            <Text variant="button" color="primary">
              {finding.confidence < 1 ? '<1' : finding.confidence}%
            </Text>
          </View>
          <Row>
            {finding.actToday && (
              <Text variant="label" color="danger">
                {t('result.actToday')}
              </Text>
            )}
            <UrgencyBadge urgency={finding.urgency} />
          </Row>
          <Text>{finding.howToTell ?? finding.symptoms}</Text>
        </Card>
      ))}
    </View>
  );
}
