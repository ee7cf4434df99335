import type { Place } from '@potato/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { SEARCH_PAUSE_MS } from '../../../../constants/search.ts';
import { ChoiceRow } from '../../../components/ChoiceRow.tsx';
import { LoadingState, NoDataState } from '../../../components/States.tsx';
import { Text } from '../../../components/Text.tsx';
import { usePlaces } from '../../../hooks/useFields.ts';
import { styles } from '../styles/fields.styles.ts';

interface Props {
  search: string;
  onChoose: (place: Place) => void;
}

export function PlaceResults({ search, onChoose }: Props) {
  const { t } = useTranslation();
  const [settled] = useDebounce(search, SEARCH_PAUSE_MS);
  const query = usePlaces(settled);
  const places = query.data;

  if (!places) return <NoDataState query={query} />;
  if (places.length === 0) {
    if (query.isFetching || settled !== search) return <LoadingState />;
    return <Text role="status">{t('fields.form.noPlace')}</Text>;
  }
  return (
    <>
      <View role="radiogroup" aria-label={t('fields.place')} style={styles.stack}>
        {places.map((place) => (
          <ChoiceRow
            key={place.label}
            label={place.label}
            detail={place.coarse ? t('fields.form.wholeState') : undefined}
            selected={false}
            onPress={() => onChoose(place)}
          />
        ))}
      </View>
      <Text variant="small" color="muted" centred>
        {t('fields.form.placesCredit')}
      </Text>
    </>
  );
}
