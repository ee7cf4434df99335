import { zodResolver } from '@hookform/resolvers/zod';
import type { Field } from '@potato/core';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { StepHeader } from '../../components/Header.tsx';
import { Notice } from '../../components/Notice.tsx';
import { Row } from '../../components/Row.tsx';
import { Screen } from '../../components/Screen.tsx';
import { Text } from '../../components/Text.tsx';
import { useSaveField } from '../../hooks/useFields.ts';
import { useHardwareBack } from '../../hooks/useHardwareBack.ts';
import { errorText } from '../../i18n/errorText.ts';
import { useAppNavigation, type StackProps } from '../../navigation/routes.ts';
import { DeleteFieldButton } from './DeleteFieldButton.tsx';
import { CropStep } from './form/CropStep.tsx';
import { fieldFormSchema, valuesOf } from './form/fieldForm.schema.ts';
import { NameStep } from './form/NameStep.tsx';
import { PlaceStep } from './form/PlaceStep.tsx';
import { useLeaveGuard } from './form/useLeaveGuard.ts';
import { WithField } from './WithField.tsx';

const STEPS = [
  { title: 'nameTitle', Inputs: NameStep, values: ['name', 'variety', 'areaHa'] },
  { title: 'placeTitle', Inputs: PlaceStep, values: ['place'] },
  { title: 'cropTitle', Inputs: CropStep, values: ['plantingDate', 'stage'] },
] as const;

function FieldForm({ field }: { field?: Field }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const saving = useSaveField(field?.id);
  const form = useForm({ resolver: zodResolver(fieldFormSchema), defaultValues: valuesOf(field) });
  const place = useWatch({ control: form.control, name: 'place' });
  const finish = useLeaveGuard(form.formState.isDirty);

  const [index, setIndex] = useState(0);
  const { title, Inputs, values } = STEPS[index] ?? STEPS[0];
  const isLast = index === STEPS.length - 1;
  const settlesForState = title === 'placeTitle' && place?.coarse;
  const stepBack = index > 0 ? () => setIndex(index - 1) : undefined;
  useHardwareBack(stepBack);

  async function next() {
    if (await form.trigger(values, { shouldFocus: true })) setIndex(index + 1);
  }

  const showSaved = ({ id }: Field) =>
    finish(() =>
      field ? navigation.goBack() : navigation.replace('FieldDetail', { fieldId: id }),
    );

  const save = form.handleSubmit(
    (input) => saving.mutate(input, { onSuccess: showSaved }),
    (errors) => setIndex(STEPS.findIndex((step) => step.values.some((name) => name in errors))),
  );

  return (
    <Screen
      key={index}
      header={
        <StepHeader step={index + 1} steps={STEPS.length} onBack={stepBack ?? navigation.goBack} />
      }
      footer={
        <>
          {saving.error && <Notice tone="error" text={errorText(saving.error)} />}
          <Row>
            {!isLast && (
              <Button
                grow
                variant={field || settlesForState ? 'outlined' : 'filled'}
                label={t(settlesForState ? 'fields.form.keepState' : 'common.next')}
                onPress={next}
              />
            )}
            {(isLast || field) && (
              <Button grow label={t('common.save')} busy={saving.isPending} onPress={save} />
            )}
          </Row>
        </>
      }
    >
      <Text variant="title" centred>
        {t(`fields.form.${title}`)}
      </Text>
      <Inputs form={form} />
      {field && index === 0 && (
        <DeleteFieldButton
          field={field}
          onDeleted={() => finish(() => navigation.popTo('Tabs', { screen: 'Fields' }))}
        />
      )}
    </Screen>
  );
}

export function FieldFormScreen({ route }: StackProps<'FieldForm'>) {
  const id = route.params?.fieldId;
  return id ? (
    <WithField id={id}>{(field) => <FieldForm field={field} />}</WithField>
  ) : (
    <FieldForm />
  );
}
