import type { Conversation, MessageInput, Question } from '@potato/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { space } from '../../../constants/layout.ts';
import { AnswerOptions, type Option } from '../../components/AnswerOptions.tsx';
import { Button } from '../../components/Button.tsx';
import { Notice } from '../../components/Notice.tsx';
import { screenStyles } from '../../components/Screen.tsx';
import { Text } from '../../components/Text.tsx';
import { errorText } from '../../i18n/errorText.ts';
import { GrowerMessage, Reply } from './Messages.tsx';
import { styles } from './styles/chat.styles.ts';
import { TakenFacts } from './TakenFacts.tsx';

interface Props {
  conversation: Conversation;
  /** The message that is on its way, or that failed. */
  outgoing?: MessageInput;
  failure: Error | null;
  disabled: boolean;
  onSend: (message: MessageInput) => void;
}

export function Thread({ conversation, outgoing, failure, disabled, onSend }: Props) {
  const { t } = useTranslation();
  const scroll = useRef<ScrollView>(null);
  const { messages, question, facts } = conversation;
  const latest = messages.at(-1);
  const opening = messages.length === 1;

  const answer = ({ id }: Question, { value }: Option, text: string) =>
    onSend({ text, contextTags: [], answer: { questionId: id, value } });

  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={screenStyles.content}
    >
      <View style={styles.guide}>
        <Text variant="strong" color="primary">
          {t('chat.guideTitle')}
        </Text>
        <Text>{t('chat.guide')}</Text>
      </View>

      {messages
        .slice(0, -1)
        .map((message) =>
          message.role === 'user' ? (
            <GrowerMessage key={message.id} message={message} />
          ) : (
            <Reply key={message.id} text={message.text} />
          ),
        )}

      {/* A long reply is read from its first line, so the thread stops there, not at its end. */}
      {latest && (
        <View
          key={latest.id}
          aria-live="polite"
          style={styles.turn}
          onLayout={({ nativeEvent }) =>
            opening || scroll.current?.scrollTo({ y: nativeEvent.layout.y - space.xl })
          }
        >
          <Reply text={latest.text} />
          {question && !outgoing && (
            <AnswerOptions
              question={question}
              disabled={disabled}
              onChoose={(option) => answer(question, option, option.text)}
            />
          )}
        </View>
      )}

      {outgoing ? (
        <View
          key={String(failure)}
          style={styles.turn}
          onLayout={() => scroll.current?.scrollToEnd()}
        >
          <GrowerMessage message={outgoing} />
          {failure ? (
            <Notice tone="error" text={`${t('chat.notSent')} ${errorText(failure)}`}>
              <Button
                variant="outlined"
                label={t('common.retry')}
                disabled={disabled}
                onPress={() => onSend(outgoing)}
              />
            </Notice>
          ) : (
            <Reply thinking text={t('chat.thinking')} />
          )}
        </View>
      ) : (
        <TakenFacts
          facts={facts}
          disabled={disabled}
          onCorrect={(asked, option) => answer(asked, option, `${asked.text}\n${option.text}`)}
        />
      )}
    </ScrollView>
  );
}
