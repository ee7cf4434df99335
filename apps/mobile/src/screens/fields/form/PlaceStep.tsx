import type { Place } from '@potato/core';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type TextInput } from 'react-native';
import { MAX_SEARCH_LENGTH } from '../../../../constants/search.ts';
import { findPosition, type Point } from '../../../../services/position.ts';
import { Button } from '../../../components/Button.tsx';
import { Card } from '../../../components/Card.tsx';
import { Icon } from '../../../components/Icon.tsx';
import { Labelled } from '../../../components/Labelled.tsx';
import { Notice } from '../../../components/Notice.tsx';
import { SearchBox } from '../../../components/SearchBox.tsx';
import { Text } from '../../../components/Text.tsx';
import { styles } from '../styles/fields.styles.ts';
import type { FieldForm } from './fieldForm.schema.ts';
import { MapButton } from './MapButton';
import { PlaceResults } from './PlaceResults.tsx';

const MIN_LETTERS = 2;

export function PlaceStep({ form }: { form: FieldForm }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'place' });
  const place = field.value;
  const [typed, setTyped] = useState('');
  const searchBox = useRef<TextInput>(null);
  const gps = useMutation({ mutationFn: findPosition });
  const search = typed.trim();

  function choose(chosen: Place) {
    field.onChange(chosen);
    form.clearErrors('place');
    // A fix that comes late must not replace this choice.
    gps.reset();
    setTyped('');
    if (chosen.coarse) searchBox.current?.focus();
    else Keyboard.dismiss();
  }

  const choosePoint = (point: Point) => choose({ ...point, label: '', coarse: false });

  const locate = () =>
    gps.mutate(undefined, {
      onSuccess: (found) =>
        typeof found === 'string' ? searchBox.current?.focus() : choosePoint(found),
    });

  return (
    <>
      <Labelled
        label={t('fields.form.town')}
        error={fieldState.error && t('fields.form.invalid.place')}
      >
        <SearchBox
          ref={searchBox}
          label={t('fields.form.town')}
          placeholder={t('fields.form.townPlaceholder')}
          maxLength={MAX_SEARCH_LENGTH}
          value={typed}
          onChangeText={setTyped}
        />
      </Labelled>
      {search.length >= MIN_LETTERS ? (
        <PlaceResults search={search} onChoose={choose} />
      ) : (
        <>
          {typeof gps.data === 'string' && (
            <Notice tone="warning" text={t(`fields.form.position.${gps.data}`)} />
          )}
          {place?.coarse && <Notice tone="warning" text={t('fields.form.askTown')} />}
          {place && (
            <Card style={styles.card}>
              <Icon name="location" size={28} />
              <View style={styles.words}>
                <Text variant="small" color="muted">
                  {t('fields.form.chosen')}
                </Text>
                <Text variant="strong">
                  {place.label || `${place.lat.toFixed(4)}, ${place.lon.toFixed(4)}`}
                </Text>
              </View>
            </Card>
          )}
          <Button
            variant="outlined"
            icon="locate"
            label={t('fields.form.gps')}
            busy={gps.isPending}
            onPress={locate}
          />
          <MapButton start={place} onChoose={choosePoint} />
          <Text color="muted">{t('fields.form.placeHint')}</Text>
        </>
      )}
    </>
  );
}
