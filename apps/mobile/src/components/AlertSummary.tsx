import type { Alert, RiskLabel } from '@potato/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, urgencyColors } from '../../constants/colors.ts';
import { EDGE_WIDTH, radius, space } from '../../constants/layout.ts';
import { hasPassed } from '../hooks/useAlerts.ts';
import { useFormat } from '../hooks/useFormat.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Text } from './Text.tsx';
import { UrgencyBadge } from './UrgencyBadge.tsx';

const ICONS: Record<RiskLabel, IconName> = {
  late_blight: 'rainy',
  early_blight: 'leaf',
  frost: 'snow',
  heat_stress: 'sunny',
};

export const THUMBNAIL_SIZE = 56;

/** Where and when, such as "North · 4 Jun – 6 Jun". */
export function useAlertOrigin(alert: Alert, withField = false): string {
  const { t } = useTranslation();
  const { day } = useFormat();
  const days = [...new Set([alert.validFrom, alert.validTo])].map(day).join(' – ');
  return [withField && alert.fieldName, days, hasPassed(alert) && t('alerts.passed')]
    .filter(Boolean)
    .join(' · ');
}

export function RiskTile({ alert }: { alert: Alert }) {
  const { tint, ink } = urgencyColors[alert.urgency];
  return (
    <View style={[styles.tile, { backgroundColor: colors[tint] }]}>
      <Icon name={ICONS[alert.riskLabel]} size={28} color={ink} />
    </View>
  );
}

/** What is coming, where, when and why; and, while there is still time, what to do. */
export function AlertSummary({ alert, withField }: { alert: Alert; withField?: boolean }) {
  const { t } = useTranslation();
  const origin = useAlertOrigin(alert, withField);
  return (
    <>
      <View style={styles.head}>
        <RiskTile alert={alert} />
        <View style={styles.words}>
          <Text variant="strong">{alert.title}</Text>
          <Text variant="small" color="muted">
            {origin}
          </Text>
          <UrgencyBadge urgency={alert.urgency} />
        </View>
      </View>
      <Text>{alert.reason}</Text>
      {!hasPassed(alert) && (
        <View style={styles.advice}>
          <Text variant="label" color="primary">
            {t('alerts.advice')}
          </Text>
          <Text>{alert.advice}</Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  head: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: 2 },
  advice: { paddingTop: space.sm, borderTopWidth: EDGE_WIDTH, borderTopColor: colors.edge },
});
