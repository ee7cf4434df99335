import type { Urgency } from '@potato/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, urgencyColors } from '../../constants/colors.ts';
import { radius, space } from '../../constants/layout.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Text } from './Text.tsx';

const ICONS: Record<Urgency, IconName> = {
  URGENT: 'warning',
  MEDIUM: 'time',
  MONITOR: 'eye',
  NONE: 'checkmark-circle',
};

interface Props {
  urgency: Urgency;
  /** A solid band that fills its container, for the head of a result. */
  large?: boolean;
}

export function UrgencyBadge({ urgency, large }: Props) {
  const { t } = useTranslation();
  const { fill, onFill, tint, ink } = urgencyColors[urgency];
  const color = large ? onFill : ink;
  return (
    <View
      style={[
        styles.badge,
        large ? styles.band : styles.pill,
        { backgroundColor: colors[large ? fill : tint] },
      ]}
    >
      <Icon name={ICONS[urgency]} size={large ? 24 : 16} color={color} />
      <Text variant={large ? 'button' : 'label'} color={color} style={styles.word}>
        {t(`common.urgency.${urgency}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  pill: {
    alignSelf: 'flex-start',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  band: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: 10 },
  word: { flexShrink: 1 },
});
