import type { Field } from '@potato/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { stageDrawings } from '../../art/stages.ts';
import { Card } from '../../components/Card.tsx';
import { Icon } from '../../components/Icon.tsx';
import { PixelArt } from '../../components/PixelArt.tsx';
import { Text } from '../../components/Text.tsx';
import { UrgencyBadge } from '../../components/UrgencyBadge.tsx';
import { styles } from './styles/fields.styles.ts';
import { useDegreeDays } from './useDegreeDays.ts';

export function FieldCard({ field, onPress }: { field: Field; onPress: () => void }) {
  const { t } = useTranslation();
  const { name, latestUrgency, gddMissingDays } = field;
  const degreeDays = useDegreeDays(field);
  const stage = t(`common.stage.${field.stage}`);
  const growth = degreeDays ? t('fields.gdd', degreeDays) : t('fields.gddUnknown');
  const missing =
    degreeDays && gddMissingDays > 0 ? t('fields.missingDays', { days: gddMissingDays }) : null;
  const urgency = latestUrgency && t(`common.urgency.${latestUrgency}`);

  return (
    <Card
      label={[name, stage, growth, missing, urgency].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <PixelArt drawing={stageDrawings[field.stage]} size={64} />
      <View style={styles.words}>
        <Text variant="strong">{name}</Text>
        <Text color="muted">{stage}</Text>
        <Text variant="label" color="primary">
          {growth}
        </Text>
        {missing !== null && (
          <Text variant="small" color="warning">
            {missing}
          </Text>
        )}
        {latestUrgency && (
          <View style={styles.urgency}>
            <UrgencyBadge urgency={latestUrgency} />
          </View>
        )}
      </View>
      <Icon name="chevron-forward" color="outline" />
    </Card>
  );
}
