import { URGENCIES, type Urgency } from '@potato/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { MAX_SEARCH_LENGTH, SEARCH_PAUSE_MS } from '../../../constants/search.ts';
import { Button } from '../../components/Button.tsx';
import { Header } from '../../components/Header.tsx';
import { PagedList } from '../../components/PagedList.tsx';
import { PendingPhotos } from '../../components/PendingPhotos.tsx';
import { Row } from '../../components/Row.tsx';
import { Screen } from '../../components/Screen.tsx';
import { SearchBox } from '../../components/SearchBox.tsx';
import { EmptyState } from '../../components/States.tsx';
import { useFields } from '../../hooks/useFields.ts';
import { isFiltered, useHistory } from '../../hooks/useHistory.ts';
import type { TabProps } from '../../navigation/routes.ts';
import { FilterChip } from './FilterChip.tsx';
import { recordOf } from '../../history/historyItem.ts';
import { HistoryRow } from './HistoryRow.tsx';
import { styles } from './styles/history.styles.ts';

export function HistoryScreen({ navigation }: TabProps<'History'>) {
  const { t } = useTranslation();
  const { data: fields = [] } = useFields();
  const [search, setSearch] = useState('');
  const [chosenFieldId, setChosenFieldId] = useState<string>();
  const [urgency, setUrgency] = useState<Urgency>();

  const [q] = useDebounce(search.trim() || undefined, SEARCH_PAUSE_MS);
  // A field that is deleted stops filtering.
  const fieldId = fields.find(({ id }) => id === chosenFieldId)?.id;
  const filter = useMemo(() => ({ q, fieldId, urgency }), [q, fieldId, urgency]);
  const history = useHistory(filter);

  function clearFilters() {
    setSearch('');
    setChosenFieldId(undefined);
    setUrgency(undefined);
  }

  const empty = isFiltered(filter) ? (
    <EmptyState mood="curious" title={t('history.noMatch')} text={t('history.noMatchText')}>
      <Button variant="outlined" label={t('history.showAll')} onPress={clearFilters} />
    </EmptyState>
  ) : (
    <EmptyState title={t('history.empty')} text={t('history.emptyText')}>
      <Button
        icon="camera"
        label={t('history.diagnose')}
        onPress={() => navigation.navigate('Diagnose')}
      />
    </EmptyState>
  );

  return (
    <Screen header={<Header title={t('common.tabs.History')} />} scroll={false}>
      <View style={styles.controls}>
        <SearchBox
          label={t('history.search')}
          value={search}
          onChangeText={setSearch}
          maxLength={MAX_SEARCH_LENGTH}
        />
      </View>
      <PagedList
        filter={filter}
        paged={history}
        identify={recordOf}
        renderItem={(item) => <HistoryRow item={item} />}
        empty={empty}
        header={
          <>
            <Row>
              <FilterChip
                title={t('history.field')}
                anyLabel={t('history.allFields')}
                options={fields.map(({ id, name }) => ({ value: id, label: name }))}
                value={fieldId}
                onChange={setChosenFieldId}
              />
              <FilterChip
                title={t('history.urgency')}
                anyLabel={t('history.anyUrgency')}
                options={URGENCIES.map((value) => ({ value, label: t(`common.urgency.${value}`) }))}
                value={urgency}
                onChange={setUrgency}
              />
            </Row>
            <PendingPhotos />
          </>
        }
      />
    </Screen>
  );
}
