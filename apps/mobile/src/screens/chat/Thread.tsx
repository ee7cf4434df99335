import type { Conversation, MessageInput, Question } from '@potato/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AnswerOptions, type Option } from '../../components/AnswerOptions.tsx';
import { screenStyles } from '../../components/Screen.tsx';
import { Text } from '../../components/Text.tsx';
import { GrowerMessage, Reply } from './Messages.tsx';
import { styles } from './styles/chat.styles.ts';
import { TakenFacts } from './TakenFacts.tsx';

/** Keeps a one-line message in view above the reply to it. */
const LAST_BUBBLE_HEIGHT = 66;

interface Props {
  conversation: Conversation;
  /** The message that is on its way. */
  outgoing?: MessageInput;
  typing: boolean;
  disabled: boolean;
  onSend: (message: MessageInput) => void;
}

export function Thread({ conversation, outgoing, typing, disabled, onSend }: Props) {
  const { t } = useTranslation();
  const scroll = useRef<ScrollView>(null);
  const { messages, question, facts } = conversation;
  const latest = messages.at(-1);
  const latestTop = useRef(0);

  /** A long reply is read from its first line, so the thread stops there, not at its end. */
  function showLatest() {
    if (outgoing || (messages.length === 1 && !typing)) return;
    const needsRoom = typing || question?.options.some(({ pattern }) => pattern);
    scroll.current?.scrollTo({ y: latestTop.current - (needsRoom ? 0 : LAST_BUBBLE_HEIGHT) });
  }

  const answer = ({ id }: Question, { value }: Option, text: string) =>
    onSend({ text, contextTags: [], answer: { questionId: id, value } });

  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      onLayout={showLatest}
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

      {latest && (
        <View
          key={latest.id}
          aria-live="polite"
          style={styles.turn}
          onLayout={({ nativeEvent }) => {
            latestTop.current = nativeEvent.layout.y;
            showLatest();
          }}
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
        <View style={styles.turn} onLayout={() => scroll.current?.scrollToEnd()}>
          <GrowerMessage message={outgoing} />
          <Reply thinking text={t('chat.thinking')} />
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
