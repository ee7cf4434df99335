import type { Question, TakenFact } from '@potato/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AnswerOptions, type Option } from '../../components/AnswerOptions.tsx';
import { Icon } from '../../components/Icon.tsx';
import { Sheet } from '../../components/Sheet.tsx';
import { Tappable } from '../../components/Tappable.tsx';
import { Text } from '../../components/Text.tsx';
import { styles } from './styles/chat.styles.ts';

interface Props {
  facts: TakenFact[];
  disabled: boolean;
  onCorrect: (question: Question, option: Option) => void;
}

export function TakenFacts({ facts, disabled, onCorrect }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<TakenFact | null>(null);
  if (facts.length === 0) return null;

  return (
    <View testID="facts" style={styles.facts}>
      <Text variant="label" color="muted">
        {t('chat.facts')}
      </Text>
      {facts.map((fact) => (
        <Tappable
          key={fact.id}
          label={t('chat.correct', { fact: fact.text })}
          disabled={disabled}
          onPress={() => setOpen(fact)}
          style={styles.fact}
        >
          <Icon name={fact.value === 'yes' ? 'checkmark-circle' : 'remove-circle-outline'} />
          <Text style={styles.fill}>{fact.text}</Text>
          <Icon name="pencil" size={18} color="muted" />
        </Tappable>
      ))}
      {open && (
        <Sheet title={t('chat.correctTitle')} onClose={() => setOpen(null)}>
          <Text variant="strong">{open.question.text}</Text>
          <AnswerOptions
            question={open.question}
            chosen={open.value}
            onChoose={(option) => {
              setOpen(null);
              if (option.value !== open.value) onCorrect(open.question, option);
            }}
          />
        </Sheet>
      )}
    </View>
  );
}
