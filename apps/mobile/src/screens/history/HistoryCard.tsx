import type { Analysis, HistoryItem } from '@potato/core';
import { isThisYear, parseISO } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RiskTile } from '../../components/AlertSummary.tsx';
import { Card } from '../../components/Card.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { StoredPhoto } from '../../components/Photo.tsx';
import { Tappable } from '../../components/Tappable.tsx';
import { Text } from '../../components/Text.tsx';
import { UrgencyBadge } from '../../components/UrgencyBadge.tsx';
import { useFormat } from '../../hooks/useFormat.ts';
import { revisionNote } from '../../i18n/revisionNote.ts';
import { recordOf, titleOf, urgencyOf } from '../../history/historyItem.ts';
import { styles } from './styles/history.styles.ts';

interface Props {
  item: HistoryItem;
  onOpen: () => void;
  onDelete?: () => void;
}

export function HistoryCard({ item, onOpen, onDelete }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { fieldName, createdAt } = recordOf(item);
  const title = titleOf(item);
  const urgency = urgencyOf(item);
  const when = isThisYear(parseISO(createdAt)) ? format.day(createdAt) : format.date(createdAt);
  const origin = `${when} · ${fieldName ?? t('common.noField')}`;

  function describe({ findings: [finding], previous, rejectMessage }: Analysis) {
    if (!finding) return [rejectMessage];
    return [t('result.confidence', finding), previous && revisionNote(previous)];
  }
  const [detail, revision] = item.kind === 'alert' ? [item.alert.reason] : describe(item.analysis);
  const spoken = [title, origin, detail, urgency && t(`common.urgency.${urgency}`), revision];

  return (
    <Card style={styles.card}>
      <Tappable label={spoken.filter(Boolean).join(', ')} onPress={onOpen} style={styles.open}>
        {item.kind === 'alert' ? (
          <RiskTile alert={item.alert} />
        ) : (
          <StoredPhoto small uri={item.analysis.photoUri} style={styles.thumbnail} />
        )}
        <View style={styles.words}>
          <View style={onDelete && styles.besideButton}>
            <Text testID="history-title" variant="strong">
              {title}
            </Text>
            <Text variant="small" color="muted">
              {origin}
            </Text>
          </View>
          {Boolean(detail) && <Text variant="small">{detail}</Text>}
          {urgency && <UrgencyBadge urgency={urgency} />}
          {Boolean(revision) && (
            <Text variant="small" color="muted">
              {revision}
            </Text>
          )}
        </View>
      </Tappable>
      {onDelete && (
        <IconButton
          icon="trash-outline"
          color="muted"
          label={t('history.deleteItem', { name: title })}
          onPress={onDelete}
          style={styles.deleteButton}
        />
      )}
    </Card>
  );
}
