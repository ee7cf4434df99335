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
  late_blight: 'water',
  early_blight: 'leaf',
  frost: 'snow',
  heat_stress: 'sunny',
};

export const THUMBNAIL_SIZE = 56;

/** The days that an alert is about, such as "4 Jun – 6 Jun". */
export function useAlertDays({ validFrom, validTo }: Alert): string {
  const { day } = useFormat();
  return [...new Set([validFrom, validTo])].map(day).join(' – ');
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
  const days = useAlertDays(alert);
  const passed = hasPassed(alert);
  return (
    <>
      <View style={styles.head}>
        <RiskTile alert={alert} />
        <View style={styles.words}>
          <Text variant="strong">{alert.title}</Text>
          <Text variant="small" color="muted">
            {[withField && alert.fieldName, days, passed && t('alerts.passed')]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          <UrgencyBadge urgency={alert.urgency} />
        </View>
      </View>
      <Text>{alert.reason}</Text>
      {!passed && (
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
