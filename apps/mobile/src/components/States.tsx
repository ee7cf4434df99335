import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors.ts';
import { space } from '../../constants/layout.ts';
import { errorCode } from '../../services/serviceError.ts';
import type { Mood } from '../art/potato.ts';
import { useOnline } from '../hooks/useOnline.ts';
import { errorText } from '../i18n/errorText.ts';
import { Button } from './Button.tsx';
import { Notice } from './Notice.tsx';
import { Potato } from './PixelArt.tsx';
import { Text } from './Text.tsx';

interface EmptyProps {
  title: string;
  text?: string;
  mood?: Mood;
  /** The button for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ title, text, mood, children }: EmptyProps) {
  return (
    <View style={styles.state}>
      <Potato mood={mood} size={120} />
      <Text variant="heading" centred>
        {title}
      </Text>
      {Boolean(text) && (
        <Text color="muted" centred>
          {text}
        </Text>
      )}
      {children}
    </View>
  );
}

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} />
      <Text aria-hidden color="muted">
        {t('common.loading')}
      </Text>
    </View>
  );
}

function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const mood = errorCode(error) === 'offline' ? 'asleep' : 'worried';
  return (
    <EmptyState mood={mood} title={t('common.notLoaded')} text={errorText(error)}>
      <Button variant="outlined" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

type Unloaded = Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch: () => unknown };

/** What to show while a query has no data: that it is loading, or why it failed. */
export function NoDataState({ query }: { query: Unloaded }) {
  if (!query.error || query.isFetching) return <LoadingState />;
  return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
}

/** Shows nothing while the phone is connected. */
export function OfflineNotice({ text }: { text?: string }) {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return <Notice tone="warning" icon="cloud-offline" text={text ?? t('common.offline')} />;
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.gutter,
  },
});
