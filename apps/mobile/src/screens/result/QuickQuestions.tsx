import type { Analysis, Question } from '@potato/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AnswerOptions } from '../../components/AnswerOptions.tsx';
import { Notice } from '../../components/Notice.tsx';
import { Potato } from '../../components/PixelArt.tsx';
import { Text } from '../../components/Text.tsx';
import { showToast } from '../../components/Toast.tsx';
import { useAnswerQuestion } from '../../hooks/useAnalysis.ts';
import { errorText } from '../../i18n/errorText.ts';
import { findingName } from '../../i18n/findingName.ts';
import { styles } from './styles/result.styles.ts';

/** What only the grower can know. An answered question stays, so that a slip can be put right. */
export function QuickQuestions({ analysis }: { analysis: Analysis }) {
  const { t } = useTranslation();
  const answer = useAnswerQuestion(analysis.id);
  const [given, setGiven] = useState<Record<string, string>>({});
  /** The list as it stood at the last answer, which keeps each question in its place. */
  const [earlier, setEarlier] = useState<Question[]>([]);

  const isIn = (list: Question[]) => (question: Question) =>
    list.some(({ id }) => id === question.id);
  const questions = [
    ...earlier.filter((question) => question.id in given || isIn(analysis.questions)(question)),
    ...analysis.questions.filter((question) => !isIn(earlier)(question)),
  ];
  if (questions.length === 0) return null;

  function tellOutcome({ findings: [first] }: Analysis) {
    if (!first) return;
    showToast(t('result.noted', { name: findingName(first), confidence: first.confidence }));
  }

  function choose(questionId: string, value: string) {
    const before = given;
    setEarlier(questions);
    setGiven({ ...given, [questionId]: value });
    answer.mutate(
      { questionId, value },
      { onSuccess: tellOutcome, onError: () => setGiven(before) },
    );
  }

  return (
    <View testID="questions" style={styles.questions}>
      <View style={styles.candidate}>
        <Potato mood="curious" size={48} />
        <View style={styles.fill}>
          <Text variant="heading">{t('result.questions')}</Text>
          <Text variant="small">{t('result.questionsFree')}</Text>
        </View>
      </View>
      {questions.map((question) => (
        <View key={question.id} style={styles.group}>
          <Text variant="strong">{question.text}</Text>
          <AnswerOptions
            question={question}
            chosen={given[question.id]}
            disabled={answer.isPending}
            onChoose={({ value }) => choose(question.id, value)}
          />
          {answer.error && answer.variables.questionId === question.id && (
            <Notice tone="error" text={errorText(answer.error)} />
          )}
        </View>
      ))}
    </View>
  );
}
