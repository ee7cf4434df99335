import type { Analysis } from '@potato/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.tsx';
import { Chip } from '../../components/Chip.tsx';
import { Notice } from '../../components/Notice.tsx';
import { Row } from '../../components/Row.tsx';
import { Text } from '../../components/Text.tsx';
import { useCatalogue, useRateAnalysis } from '../../hooks/useAnalysis.ts';
import { errorText } from '../../i18n/errorText.ts';
import { CorrectionSheet } from './CorrectionSheet.tsx';
import { styles } from './styles/result.styles.ts';

export function RatingCard({ analysis }: { analysis: Analysis }) {
  const { t } = useTranslation();
  const rate = useRateAnalysis(analysis);
  const { data: catalogue } = useCatalogue();
  const [correcting, setCorrecting] = useState(false);
  const { rating } = analysis;
  const correction = catalogue?.find(({ label }) => label === rating?.correctLabel);

  return (
    <Card>
      <Text variant="heading">{t('rating.title')}</Text>
      <Row role="radiogroup" aria-label={t('rating.title')}>
        <Chip
          icon="thumbs-up"
          label={t('rating.correct')}
          selected={rating?.correct === true}
          disabled={rate.isPending}
          onPress={() => rate.mutate({ correct: true })}
          style={styles.grow}
        />
        <Chip
          icon="thumbs-down"
          label={t('rating.incorrect')}
          selected={rating?.correct === false}
          onPress={() => setCorrecting(true)}
          style={styles.grow}
        />
      </Row>
      {rate.error && <Notice tone="error" text={errorText(rate.error)} />}
      {correction && (
        <Text variant="strong">{t('rating.yourAnswer', { name: correction.name })}</Text>
      )}
      {Boolean(rating?.note) && <Text>{rating?.note}</Text>}
      <Text variant="small" color="muted">
        {t(rating ? 'rating.thanks' : 'rating.seenBy')}
      </Text>
      <CorrectionSheet analysis={analysis} open={correcting} onClose={() => setCorrecting(false)} />
    </Card>
  );
}
