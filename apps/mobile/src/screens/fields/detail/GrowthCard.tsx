import type { Field } from '@potato/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { stageDrawings } from '../../../art/stages.ts';
import { Button } from '../../../components/Button.tsx';
import { Card } from '../../../components/Card.tsx';
import { Notice } from '../../../components/Notice.tsx';
import { PixelArt } from '../../../components/PixelArt.tsx';
import { Text } from '../../../components/Text.tsx';
import { styles } from '../styles/fields.styles.ts';
import { useDegreeDays } from '../useDegreeDays.ts';
import { StageSheet } from './StageSheet.tsx';

export function GrowthCard({ field }: { field: Field }) {
  const { t } = useTranslation();
  const degreeDays = useDegreeDays(field);
  const [updating, setUpdating] = useState(false);
  const { stage, suggestedStage, gddMissingDays } = field;

  return (
    <Card>
      <View style={styles.line}>
        <PixelArt drawing={stageDrawings[stage]} size={80} />
        <View style={styles.words}>
          <Text variant="strong">{t(`common.stage.${stage}`)}</Text>
          <Text testID="gdd" variant={degreeDays ? 'title' : 'body'}>
            {degreeDays ? t('fields.gdd', degreeDays) : t('fields.gddUnknown')}
          </Text>
          <Text variant="small" color="muted">
            {t('fields.gddMeaning')}
          </Text>
        </View>
      </View>
      {degreeDays && gddMissingDays > 0 && (
        <Text color="warning">
          {t('fields.missingDays', { days: gddMissingDays })}. {t('fields.missingDaysText')}
        </Text>
      )}
      {suggestedStage && (
        <Notice
          icon="trending-up"
          text={t('fields.suggestion', { stage: t(`common.stage.${suggestedStage}`) })}
        />
      )}
      <Button
        variant="outlined"
        label={t('fields.updateStage')}
        onPress={() => setUpdating(true)}
      />
      {updating && <StageSheet field={field} onClose={() => setUpdating(false)} />}
    </Card>
  );
}
