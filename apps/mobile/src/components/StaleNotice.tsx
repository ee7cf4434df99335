import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../hooks/useOnline.ts';
import { Button } from './Button.tsx';
import { Notice } from './Notice.tsx';
import { OfflineNotice } from './States.tsx';

interface Props {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch: () => unknown };
}

/** Says so when what is on screen is the phone's copy, because it could not be refreshed. */
export function StaleNotice({ query }: Props) {
  const { t } = useTranslation();
  if (!useOnline()) return <OfflineNotice />;
  if (!query.error) return null;
  return (
    <Notice tone="warning" icon="cloud-offline" text={t('history.stale')}>
      <Button
        variant="outlined"
        label={t('common.retry')}
        busy={query.isFetching}
        onPress={() => void query.refetch()}
      />
    </Notice>
  );
}
