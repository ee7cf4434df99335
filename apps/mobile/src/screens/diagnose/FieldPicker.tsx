import type { Field } from '@potato/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { ChoiceRow } from '../../components/ChoiceRow.tsx';
import { Icon } from '../../components/Icon.tsx';
import { Sheet } from '../../components/Sheet.tsx';
import { Text } from '../../components/Text.tsx';
import { useFields } from '../../hooks/useFields.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { styles } from './styles/diagnose.styles.ts';

interface Props {
  field: Field | null;
  onChange: (fieldId: string | undefined) => void;
}

export function FieldPicker({ field, onChange }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: fields = [] } = useFields();
  const [open, setOpen] = useState(false);
  const shown = field?.name ?? t('common.noField');

  function choose(fieldId?: string) {
    setOpen(false);
    onChange(fieldId);
  }

  function addField() {
    setOpen(false);
    navigation.navigate('FieldForm');
  }

  return (
    <>
      <Card
        label={`${t('diagnose.field')}: ${shown}`}
        onPress={() => setOpen(true)}
        style={styles.fieldPicker}
      >
        <Icon name={field ? 'location' : 'location-outline'} />
        <View style={styles.fill}>
          <Text variant="small" color="muted">
            {t('diagnose.field')}
          </Text>
          <Text variant="strong" numberOfLines={1}>
            {shown}
          </Text>
        </View>
        <Icon name="chevron-down" />
      </Card>
      {open && (
        <Sheet title={t('diagnose.field')} onClose={() => setOpen(false)}>
          <Text color="muted">{t('diagnose.fieldHint')}</Text>
          <View role="radiogroup" aria-label={t('diagnose.field')} style={styles.choices}>
            {fields.map(({ id, name, stage }) => (
              <ChoiceRow
                key={id}
                label={name}
                detail={t(`common.stage.${stage}`)}
                selected={id === field?.id}
                onPress={() => choose(id)}
              />
            ))}
            <ChoiceRow label={t('common.noField')} selected={!field} onPress={() => choose()} />
          </View>
          <Button variant="outlined" icon="add" label={t('diagnose.addField')} onPress={addField} />
        </Sheet>
      )}
    </>
  );
}
