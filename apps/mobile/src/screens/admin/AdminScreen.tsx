import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Card } from '../../components/Card.tsx';
import { Chip } from '../../components/Chip.tsx';
import { Header } from '../../components/Header.tsx';
import { PagedList } from '../../components/PagedList.tsx';
import { ProgressBar } from '../../components/ProgressBar.tsx';
import { Row } from '../../components/Row.tsx';
import { Screen, screenStyles } from '../../components/Screen.tsx';
import { EmptyState, NoDataState } from '../../components/States.tsx';
import { Text } from '../../components/Text.tsx';
import { useAccuracy, useRatings } from '../../hooks/useAdmin.ts';
import type { StackProps } from '../../navigation/routes.ts';
import { RatedCard } from './RatedCard.tsx';
import { styles } from './styles/admin.styles.ts';

const VIEWS = ['all', 'incorrect', 'byLabel'] as const;

function NoRatings() {
  const { t } = useTranslation();
  return <EmptyState mood="curious" title={t('admin.empty')} text={t('admin.emptyText')} />;
}

function Ratings({ onlyIncorrect }: { onlyIncorrect: boolean }) {
  return (
    <PagedList
      paged={useRatings(onlyIncorrect)}
      identify={({ analysisId, createdAt }) => ({ id: analysisId, createdAt })}
      renderItem={(rated) => <RatedCard rated={rated} />}
      empty={<NoRatings />}
    />
  );
}

function Accuracy() {
  const { t } = useTranslation();
  const query = useAccuracy();
  if (!query.data) return <NoDataState query={query} />;
  if (query.data.length === 0) return <NoRatings />;

  return (
    <ScrollView tabIndex={0} contentContainerStyle={[screenStyles.content, styles.shares]}>
      {query.data.map(({ label, name, rated, correct }) => (
        <Card key={label}>
          <Row>
            <Text variant="strong" style={styles.fill}>
              {name}
            </Text>
            <Text variant="button" color="primary">
              {Math.round((100 * correct) / rated)}%
            </Text>
          </Row>
          <ProgressBar share={correct / rated} label={name} />
          <Text variant="small" color="muted">
            {t('admin.share', { correct, rated })}
          </Text>
        </Card>
      ))}
    </ScrollView>
  );
}

export function AdminScreen({ navigation }: StackProps<'Admin'>) {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('all');

  return (
    <Screen header={<Header title={t('admin.title')} onBack={navigation.goBack} />} scroll={false}>
      <Row role="radiogroup" aria-label={t('admin.show')} style={styles.views}>
        {VIEWS.map((option) => (
          <Chip
            key={option}
            label={t(`admin.views.${option}`)}
            selected={option === view}
            onPress={() => setView(option)}
            style={styles.view}
          />
        ))}
      </Row>
      {view === 'byLabel' ? (
        <Accuracy />
      ) : (
        <Ratings key={view} onlyIncorrect={view === 'incorrect'} />
      )}
    </Screen>
  );
}
