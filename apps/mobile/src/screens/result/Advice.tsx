import type { Finding } from '@potato/core';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.tsx';
import { Text } from '../../components/Text.tsx';
import { Points } from './Points.tsx';
import { styles } from './styles/result.styles.ts';

export function Advice({ finding }: { finding: Finding }) {
  const { t } = useTranslation();
  const furtherActions = finding.recommendation.replace(finding.firstAction, '').trim();
  return (
    <Card style={styles.section}>
      <Text variant="heading">{t('result.recommendation')}</Text>
      <Points icon="arrow-forward-circle" title={t('result.then')} points={[furtherActions]} />
      <Points icon="hand-left" color="danger" title={t('result.avoid')} points={[finding.avoid]} />
      <Points icon="search" title={t('result.confirm')} points={[finding.confirm]} />
      <Points icon="calendar" title={t('result.lookAgain')} points={[finding.lookAgain]} />
      {finding.label !== 'healthy' && (
        <Points icon="leaf" title={t('result.recovery')} points={[finding.recovery]} />
      )}
      <Points
        icon="help-circle"
        color="warning"
        title={t('result.otherwise')}
        points={[finding.otherwise]}
      />
    </Card>
  );
}
