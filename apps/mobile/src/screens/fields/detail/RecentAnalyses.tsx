import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LoadingState } from '../../../components/States.tsx';
import { Text } from '../../../components/Text.tsx';
import { useOpenResult } from '../../../hooks/useAnalysis.ts';
import { useIsKept } from '../../../hooks/useDeletions.ts';
import { useRecentAnalyses } from '../../../hooks/useFields.ts';
import { errorText } from '../../../i18n/errorText.ts';
import { HistoryCard } from '../../history/HistoryCard.tsx';
import { styles } from '../styles/fields.styles.ts';

export function RecentAnalyses({ fieldId }: { fieldId: string }) {
  const { t } = useTranslation();
  const query = useRecentAnalyses(fieldId);
  const openResult = useOpenResult();
  const isKept = useIsKept();
  const analyses = query.data?.filter(({ id }) => isKept(id));

  return (
    <View style={styles.stack}>
      <Text variant="heading">{t('fields.recent')}</Text>
      {!analyses &&
        (query.error ? <Text color="muted">{errorText(query.error)}</Text> : <LoadingState />)}
      {analyses?.length === 0 && <Text color="muted">{t('fields.noRecent')}</Text>}
      {analyses?.map((analysis) => (
        <HistoryCard
          key={analysis.id}
          item={{ kind: 'analysis', analysis }}
          onOpen={() => openResult(analysis)}
        />
      ))}
    </View>
  );
}
