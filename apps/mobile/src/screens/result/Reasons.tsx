import type { Analysis, Finding } from '@potato/core';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.tsx';
import { Text } from '../../components/Text.tsx';
import { Points } from './Points.tsx';
import { styles } from './styles/result.styles.ts';
import { WeatherChart } from './WeatherChart.tsx';

export function Reasons({ analysis, finding }: { analysis: Analysis; finding: Finding }) {
  const { t } = useTranslation();
  const { seen, inFavour, against, chart } = analysis.reasons;
  const extentText = analysis.extent === 100 ? 'result.extentWhole' : 'result.extent';
  const extent = analysis.extent ? t(extentText, { extent: analysis.extent }) : null;
  return (
    <Card style={styles.section}>
      <Text variant="heading">{t('result.why')}</Text>
      <Points icon="list" title={t('result.symptoms')} points={[finding.symptoms]} />
      <Points icon="camera" title={t('result.seen')} points={[...seen, extent]} />
      <Points icon="add-circle" title={t('result.inFavour')} points={inFavour} />
      <Points icon="remove-circle" color="danger" title={t('result.against')} points={against} />
      {chart.length > 0 && <WeatherChart days={chart} />}
    </Card>
  );
}
