import { URGENCIES, type Field } from '@potato/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { Header } from '../../components/Header.tsx';
import { Screen } from '../../components/Screen.tsx';
import { StaleNotice } from '../../components/StaleNotice.tsx';
import { EmptyState, NoDataState } from '../../components/States.tsx';
import { WeatherCredit } from '../../components/WeatherCredit.tsx';
import { useFields } from '../../hooks/useFields.ts';
import { usePullToRefresh, useRefreshOnReturn } from '../../hooks/useRefresh.ts';
import type { TabProps } from '../../navigation/routes.ts';
import { FieldCard } from './FieldCard.tsx';
import { styles } from './styles/fields.styles.ts';

const rankOf = ({ latestUrgency }: Field) => URGENCIES.indexOf(latestUrgency ?? 'NONE');

const mostUrgentFirst = (fields: Field[]) =>
  [...fields].sort((one, other) => rankOf(one) - rankOf(other));

export function FieldsScreen({ navigation }: TabProps<'Fields'>) {
  const { t } = useTranslation();
  const query = useFields();
  const fields = query.data && mostUrgentFirst(query.data);
  const pull = usePullToRefresh(query.refetch);
  useRefreshOnReturn(query.refetch);

  return (
    <Screen
      header={<Header title={t('common.tabs.Fields')} />}
      refresh={pull}
      footer={
        fields && (
          <Button
            icon="add"
            label={t('diagnose.addField')}
            onPress={() => navigation.navigate('FieldForm')}
          />
        )
      }
    >
      {fields ? <StaleNotice query={query} /> : <NoDataState query={query} />}
      {fields?.length === 0 && (
        <EmptyState title={t('fields.empty')} text={t('fields.emptyText')}>
          <Button
            variant="quiet"
            label={t('fields.skip')}
            onPress={() => navigation.navigate('Diagnose')}
          />
        </EmptyState>
      )}
      {Boolean(fields?.length) && (
        <View style={styles.stack}>
          {fields?.map((field) => (
            <FieldCard
              key={field.id}
              field={field}
              onPress={() => navigation.navigate('FieldDetail', { fieldId: field.id })}
            />
          ))}
          {fields?.some(({ weatherFetchedAt }) => weatherFetchedAt) && <WeatherCredit />}
        </View>
      )}
    </Screen>
  );
}
