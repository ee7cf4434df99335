import { foldText, ratingInputSchema, type Analysis, type CatalogueEntry } from '@potato/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { ChoiceRow } from '../../components/ChoiceRow.tsx';
import { Notice } from '../../components/Notice.tsx';
import { SearchBox } from '../../components/SearchBox.tsx';
import { Sheet } from '../../components/Sheet.tsx';
import { NoDataState } from '../../components/States.tsx';
import { Text } from '../../components/Text.tsx';
import { TextField } from '../../components/TextField.tsx';
import { useCatalogue, useRateAnalysis } from '../../hooks/useAnalysis.ts';
import { errorText } from '../../i18n/errorText.ts';
import { styles } from './styles/result.styles.ts';

const MAX_NOTE_LENGTH = ratingInputSchema.shape.note.unwrap().unwrap().maxLength ?? undefined;

const matches = (search: string) => (entry: CatalogueEntry) =>
  [entry.name, ...entry.aliases].some((name) => foldText(name).includes(foldText(search)));

interface Props {
  analysis: Analysis;
  open: boolean;
  onClose: () => void;
}

/** It stays mounted while closed, so that a stray tap outside does not lose the note. */
export function CorrectionSheet({ analysis, open, onClose }: Props) {
  const { t } = useTranslation();
  const catalogue = useCatalogue();
  const rate = useRateAnalysis(analysis);
  const [correctLabel, setCorrectLabel] = useState(analysis.rating?.correctLabel ?? null);
  const [note, setNote] = useState(analysis.rating?.note ?? '');
  const [search, setSearch] = useState('');

  const entries = catalogue.data?.filter(({ label }) => label !== 'uncertain') ?? [];
  const chosen = entries.filter(({ label }) => label === correctLabel);
  const shown = chosen.length > 0 ? chosen : entries.filter(matches(search));

  const save = () =>
    rate.mutate(
      { correct: false, correctLabel, note: note.trim() || null },
      { onSuccess: onClose },
    );

  if (!open) return null;
  return (
    <Sheet
      title={t('rating.correctionTitle')}
      onClose={onClose}
      footer={
        <>
          <TextField
            label={t('rating.note')}
            value={note}
            onChangeText={setNote}
            maxLength={MAX_NOTE_LENGTH}
          />
          {rate.error && <Notice tone="error" text={errorText(rate.error)} />}
          <Button label={t('common.save')} busy={rate.isPending} onPress={save} />
        </>
      }
    >
      <SearchBox
        label={t('rating.search')}
        value={search}
        onChangeText={(text) => {
          setSearch(text);
          setCorrectLabel(null);
        }}
      />
      {!catalogue.data && <NoDataState query={catalogue} />}
      {catalogue.data && shown.length === 0 && <Text color="muted">{t('rating.noMatch')}</Text>}
      <View role="radiogroup" aria-label={t('rating.correctionTitle')} style={styles.group}>
        {shown.map(({ label, name }) => (
          <ChoiceRow
            key={label}
            label={name}
            selected={label === correctLabel}
            onPress={() => setCorrectLabel(label === correctLabel ? null : label)}
          />
        ))}
      </View>
    </Sheet>
  );
}
