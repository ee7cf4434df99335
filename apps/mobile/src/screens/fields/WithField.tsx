import type { Field } from '@potato/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header.tsx';
import { Screen } from '../../components/Screen.tsx';
import { EmptyState, NoDataState } from '../../components/States.tsx';
import { useFields } from '../../hooks/useFields.ts';
import { useAppNavigation } from '../../navigation/routes.ts';

/** Draws a screen once its field is known, and otherwise says why it is not. */
export function WithField({ id, children }: { id: string; children: (field: Field) => ReactNode }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useFields();
  const field = query.data?.find((each) => each.id === id);
  if (field) return children(field);

  return (
    <Screen header={<Header title={t('history.field')} onBack={navigation.goBack} />}>
      {query.isSuccess && !query.isFetching ? (
        <EmptyState mood="curious" title={t('fields.gone')} />
      ) : (
        <NoDataState query={query} />
      )}
    </Screen>
  );
}
