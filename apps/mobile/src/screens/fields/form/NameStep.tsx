import { MAX_FIELD_NAME_LENGTH } from '@potato/core';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { TextField } from '../../../components/TextField.tsx';
import { MAX_VARIETY_LENGTH, type FieldForm } from './fieldForm.schema.ts';

interface EntryProps extends TextInputProps {
  form: FieldForm;
  name: 'name' | 'variety' | 'areaHa';
}

function Entry({ form, name, ...props }: EntryProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <TextField
      ref={ref}
      label={t(`fields.form.${name}`)}
      error={fieldState.error && t(`fields.form.invalid.${name}`)}
      value={value}
      onChangeText={(text) => {
        onChange(text);
        form.clearErrors(name);
      }}
      autoCorrect={false}
      {...props}
    />
  );
}

export function NameStep({ form }: { form: FieldForm }) {
  const { t } = useTranslation();
  return (
    <>
      <Entry
        form={form}
        name="name"
        placeholder={t('fields.form.nameExample')}
        maxLength={MAX_FIELD_NAME_LENGTH}
      />
      <Entry form={form} name="variety" maxLength={MAX_VARIETY_LENGTH} />
      <Entry form={form} name="areaHa" inputMode="decimal" />
    </>
  );
}
