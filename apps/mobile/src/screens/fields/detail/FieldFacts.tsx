import type { Field } from '@potato/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card.tsx';
import { Text } from '../../../components/Text.tsx';
import { useFormat } from '../../../hooks/useFormat.ts';
import { styles } from '../styles/fields.styles.ts';

export function FieldFacts({ field }: { field: Field }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { regionLabel, plantingDate, variety, areaHa } = field;
  const facts = [
    [t('fields.place'), regionLabel],
    [t('fields.plantingDate'), format.date(plantingDate)],
    [t('fields.variety'), variety],
    [t('fields.area'), areaHa && t('fields.hectares', { area: format.number(areaHa, 4) })],
  ].filter(([, value]) => value);

  return (
    <Card>
      {facts.map(([label, value], index) => (
        <View key={label} style={index > 0 && styles.divided}>
          <Text variant="small" color="muted">
            {label}
          </Text>
          <Text>{value}</Text>
        </View>
      ))}
    </Card>
  );
}
