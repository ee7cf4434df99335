import { FREE_CONVERSATIONS, LOW_CONFIDENCE, type Analysis, type Finding } from '@potato/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { errorCode } from '../../../services/serviceError.ts';
import { Button } from '../../components/Button.tsx';
import { Header } from '../../components/Header.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { Notice } from '../../components/Notice.tsx';
import { Screen } from '../../components/Screen.tsx';
import { OfflineNotice } from '../../components/States.tsx';
import { Text } from '../../components/Text.tsx';
import { useOpenChat } from '../../hooks/useConversation.ts';
import { useUser } from '../../hooks/useUser.ts';
import { errorText } from '../../i18n/errorText.ts';
import { revisionNote } from '../../i18n/revisionNote.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Advice } from './Advice.tsx';
import { Alternatives } from './Alternatives.tsx';
import { QuickQuestions } from './QuickQuestions.tsx';
import { RatingCard } from './RatingCard.tsx';
import { Reasons } from './Reasons.tsx';
import { RecordSheet } from './RecordSheet.tsx';
import { Summary } from './Summary.tsx';

function ChatButton({ analysis }: { analysis: Analysis }) {
  const { t } = useTranslation();
  const { plan, freeChatsUsed } = useUser();
  const chat = useOpenChat(analysis);
  const begun = analysis.conversationId !== null;
  const left = Math.max(0, FREE_CONVERSATIONS - freeChatsUsed);
  const failed = chat.error !== null && errorCode(chat.error) !== 'quota_exceeded';

  return (
    <>
      {failed && <Notice tone="error" text={errorText(chat.error)} />}
      <Button
        icon="chatbubble-ellipses"
        label={t(begun ? 'result.continueChat' : 'result.startChat')}
        busy={chat.isPending}
        onPress={() => chat.mutate()}
      />
      {plan === 'free' && !begun && (
        <Text variant="small" color="muted" centred>
          {t('result.chatsLeft', { left, total: FREE_CONVERSATIONS })}
        </Text>
      )}
    </>
  );
}

export function Diagnosed({ analysis, finding }: { analysis: Analysis; finding: Finding }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const [sharing, setSharing] = useState(false);
  const { previous } = analysis;
  const share = { label: t('result.share'), onPress: () => setSharing(true) };

  // A tapped answer or the chat may change the verdict, which must not go unseen.
  const focused = useIsFocused();
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [focused, finding.name, finding.urgency]);

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <Header
          title={t('result.title')}
          onBack={navigation.goBack}
          action={<IconButton icon="share-outline" {...share} />}
        />
      }
      footer={<ChatButton analysis={analysis} />}
    >
      <Summary analysis={analysis} finding={finding} />
      {finding.confidence < LOW_CONFIDENCE && (
        <Notice tone="warning" icon="help-circle" text={t('result.lowConfidence')} />
      )}
      {previous && <Notice icon="swap-horizontal" text={revisionNote(previous)} />}
      {finding.reporting !== null && <Notice tone="warning" icon="flag" text={finding.reporting} />}
      <OfflineNotice />
      <QuickQuestions key={String(focused)} analysis={analysis} />
      <Advice finding={finding} />
      <Reasons analysis={analysis} finding={finding} />
      <Alternatives findings={analysis.findings.slice(1, 3)} />
      <RatingCard analysis={analysis} />
      <Button
        variant="outlined"
        icon="document-text-outline"
        {...share}
        label={t('result.record')}
      />
      <Text variant="small" color="muted" centred>
        {t('result.notReviewed')}
      </Text>
      {sharing && <RecordSheet analysis={analysis} onClose={() => setSharing(false)} />}
    </Screen>
  );
}
