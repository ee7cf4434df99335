import type { Field } from '@potato/core';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { Header } from '../../components/Header.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { Screen } from '../../components/Screen.tsx';
import { StaleNotice } from '../../components/StaleNotice.tsx';
import { useFields, useOutlook } from '../../hooks/useFields.ts';
import { usePullToRefresh } from '../../hooks/useRefresh.ts';
import { useAppNavigation, type StackProps } from '../../navigation/routes.ts';
import { DeleteFieldButton } from './DeleteFieldButton.tsx';
import { ActiveRisks } from './detail/ActiveRisks.tsx';
import { FieldFacts } from './detail/FieldFacts.tsx';
import { FieldWeather } from './detail/FieldWeather.tsx';
import { GrowthCard } from './detail/GrowthCard.tsx';
import { RecentAnalyses } from './detail/RecentAnalyses.tsx';
import { WithField } from './WithField.tsx';

function FieldDetail({ field }: { field: Field }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const fields = useFields();
  const outlook = useOutlook(field.id);
  const refetch = () => Promise.all([fields.refetch(), outlook.refetch()]);
  const pull = usePullToRefresh(refetch);
  const params = { fieldId: field.id };
  const edit = () => navigation.navigate('FieldForm', params);

  return (
    <Screen
      header={
        <Header
          title={field.name}
          onBack={navigation.goBack}
          action={<IconButton icon="create-outline" label={t('fields.edit')} onPress={edit} />}
        />
      }
      refresh={pull}
      footer={
        <Button
          icon="camera"
          label={t('fields.diagnoseHere')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Diagnose', params })}
        />
      }
    >
      <StaleNotice query={{ ...(outlook.data ? outlook : fields), refetch }} />
      <ActiveRisks alerts={outlook.data?.activeAlerts} />
      <GrowthCard field={field} />
      <FieldWeather field={field} outlook={outlook} onEdit={edit} />
      <RecentAnalyses fieldId={field.id} />
      <FieldFacts field={field} />
      <DeleteFieldButton
        field={field}
        onDeleted={() => navigation.popTo('Tabs', { screen: 'Fields' })}
      />
    </Screen>
  );
}

export function FieldDetailScreen({ route }: StackProps<'FieldDetail'>) {
  return (
    <WithField id={route.params.fieldId}>
      {(field) => <FieldDetail key={field.id} field={field} />}
    </WithField>
  );
}
