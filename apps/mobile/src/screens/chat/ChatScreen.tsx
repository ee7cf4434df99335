import type { MessageInput } from '@potato/core';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header.tsx';
import { Notice } from '../../components/Notice.tsx';
import { Screen } from '../../components/Screen.tsx';
import { NoDataState, OfflineNotice } from '../../components/States.tsx';
import { useAnalysis } from '../../hooks/useAnalysis.ts';
import { useConversation, useSendMessage } from '../../hooks/useConversation.ts';
import { useKeyboardOpen } from '../../hooks/useKeyboardOpen.ts';
import { useOnline } from '../../hooks/useOnline.ts';
import { errorText } from '../../i18n/errorText.ts';
import type { StackProps } from '../../navigation/routes.ts';
import { Composer } from './Composer.tsx';
import { ContextChips } from './ContextChips.tsx';
import { CurrentFinding } from './CurrentFinding.tsx';
import { Thread } from './Thread.tsx';
import { useDraft } from './useDraft.ts';

const isTyped = ({ answer, contextTags }: MessageInput) => !answer && contextTags.length === 0;

export function ChatScreen({ route, navigation }: StackProps<'Chat'>) {
  const { conversationId, analysisId } = route.params;
  const { t } = useTranslation();
  const online = useOnline();
  const typing = useKeyboardOpen();
  const query = useConversation(conversationId);
  const finding = useAnalysis(analysisId).data?.findings[0];
  const delivery = useSendMessage(conversationId);
  const draft = useDraft(conversationId);
  const disabled = !online || delivery.isPending;

  function send(message: MessageInput) {
    if (isTyped(message)) draft.take(message.text);
    delivery.mutateAsync(message).catch(() => isTyped(message) && draft.putBack(message.text));
  }

  const header = <Header title={t('chat.title')} onBack={navigation.goBack} />;
  if (!query.data) {
    return (
      <Screen header={header}>
        <NoDataState query={query} />
      </Screen>
    );
  }

  return (
    <Screen
      scroll={false}
      header={header}
      footer={
        <>
          <OfflineNotice text={t('chat.offline')} />
          {online && delivery.error && (
            <Notice tone="error" text={`${t('chat.notSent')} ${errorText(delivery.error)}`} />
          )}
          {online && !typing && (
            <ContextChips
              disabled={disabled}
              onChoose={(tag) => send({ text: '', contextTags: [tag] })}
            />
          )}
          <Composer
            text={draft.text}
            onChangeText={draft.set}
            disabled={disabled}
            onSend={() => send({ text: draft.text.trim(), contextTags: [] })}
          />
        </>
      }
    >
      {finding && !typing && <CurrentFinding finding={finding} onPress={navigation.goBack} />}
      <Thread
        conversation={query.data}
        outgoing={delivery.isPending ? delivery.variables : undefined}
        typing={typing}
        disabled={disabled}
        onSend={send}
      />
    </Screen>
  );
}
