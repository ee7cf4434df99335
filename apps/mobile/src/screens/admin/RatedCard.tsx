import type { RatedAnalysis } from '@potato/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card.tsx';
import { Icon } from '../../components/Icon.tsx';
import { StoredPhoto } from '../../components/Photo.tsx';
import { Sheet } from '../../components/Sheet.tsx';
import { Tappable } from '../../components/Tappable.tsx';
import { Text } from '../../components/Text.tsx';
import { UrgencyBadge } from '../../components/UrgencyBadge.tsx';
import { useCatalogue } from '../../hooks/useAnalysis.ts';
import { useFormat } from '../../hooks/useFormat.ts';
import { findingName } from '../../i18n/findingName.ts';
import { styles } from './styles/admin.styles.ts';

export function RatedCard({ rated }: { rated: RatedAnalysis }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: catalogue } = useCatalogue();
  const [enlarged, setEnlarged] = useState(false);
  const { correct, correctLabel, note, photoUri, revision, scope, findings } = rated;
  const correction = catalogue?.find(({ label }) => label === correctLabel)?.name ?? correctLabel;
  const scopeName = t(`common.scope.${scope}`);
  const ink = correct ? 'primary' : 'danger';

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Tappable label={t('result.enlarge')} onPress={() => setEnlarged(true)}>
          <StoredPhoto small uri={photoUri} style={styles.thumbnail} />
        </Tappable>
        <View style={styles.fill}>
          {findings.map((finding, rank) => (
            <Text key={rank} variant={rank === 0 ? 'strong' : 'small'}>
              {findingName(finding)} · {finding.confidence}%
            </Text>
          ))}
          {findings[0] && <UrgencyBadge urgency={findings[0].urgency} />}
        </View>
      </View>
      <View style={styles.verdict}>
        <Icon name={correct ? 'checkmark-circle' : 'close-circle'} color={ink} />
        <View style={styles.fill}>
          <Text variant="strong" color={ink}>
            {t(correct ? 'rating.correct' : 'rating.incorrect')}
          </Text>
          {correction !== null && <Text>{t('admin.correction', { name: correction })}</Text>}
          {Boolean(note) && <Text color="muted">“{note}”</Text>}
          <Text variant="small" color="muted">
            {[scopeName, t('admin.revision', { revision }), format.date(rated.createdAt)].join(
              ' · ',
            )}
          </Text>
        </View>
      </View>
      {enlarged && (
        <Sheet title={scopeName} onClose={() => setEnlarged(false)}>
          <StoredPhoto uri={photoUri} label={scopeName} fit="contain" style={styles.photo} />
        </Sheet>
      )}
    </Card>
  );
}
