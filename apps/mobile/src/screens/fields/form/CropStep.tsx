import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/DateField';
import { Labelled } from '../../../components/Labelled.tsx';
import { StagePicker } from '../StagePicker.tsx';
import type { FieldForm } from './fieldForm.schema.ts';

export function CropStep({ form: { control, clearErrors } }: { form: FieldForm }) {
  const { t } = useTranslation();
  const planting = useController({ control, name: 'plantingDate' });
  const stage = useController({ control, name: 'stage' });

  return (
    <>
      <DateField
        label={t('fields.plantingDate')}
        hint={t('fields.form.plantingHint')}
        error={planting.fieldState.error && t('fields.form.invalid.plantingDate')}
        value={planting.field.value}
        onChange={(day) => {
          planting.field.onChange(day);
          clearErrors('plantingDate');
        }}
      />
      <Labelled
        label={t('fields.form.stage')}
        hint={stage.field.value ? t(`fields.stageSigns.${stage.field.value}`) : undefined}
        error={stage.fieldState.error && t('fields.form.invalid.stage')}
      >
        <StagePicker
          value={stage.field.value}
          onChange={(chosen) => {
            stage.field.onChange(chosen);
            clearErrors('stage');
          }}
        />
      </Labelled>
    </>
  );
}
