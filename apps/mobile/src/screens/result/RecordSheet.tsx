import type { Analysis } from '@potato/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { shareRecord } from '../../../services/share';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { Notice } from '../../components/Notice.tsx';
import { Sheet } from '../../components/Sheet.tsx';
import { NoDataState } from '../../components/States.tsx';
import { Text } from '../../components/Text.tsx';
import { useDamageRecord } from '../../hooks/useAnalysis.ts';

/** Shows the grower exactly what an agronomist or insurer will get. */
export function RecordSheet({ analysis, onClose }: { analysis: Analysis; onClose: () => void }) {
  const { t } = useTranslation();
  const query = useDamageRecord(analysis);
  const share = useMutation({ mutationFn: shareRecord });
  const record = query.data;

  return (
    <Sheet
      title={t('result.record')}
      onClose={onClose}
      footer={
        record && (
          <>
            {share.data === 'copied' && <Notice icon="copy" text={t('result.copied')} />}
            {share.error && <Notice tone="error" text={t('result.notShared')} />}
            <Button
              icon="share-outline"
              label={t('result.share')}
              onPress={() => share.mutate(record)}
            />
          </>
        )
      }
    >
      {record ? (
        <Card>
          <Text selectable>{record.text}</Text>
        </Card>
      ) : (
        <NoDataState query={query} />
      )}
    </Sheet>
  );
}
