import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors.ts';
import { EDGE_WIDTH, radius, space } from '../../constants/layout.ts';
import { Icon } from '../components/Icon.tsx';
import { Tappable } from '../components/Tappable.tsx';
import { Text } from '../components/Text.tsx';
import type { TabRoutes } from './routes.ts';

const ICONS = {
  Diagnose: 'camera',
  Fields: 'map',
  Alerts: 'notifications',
  History: 'time',
  Settings: 'settings',
} as const satisfies Record<keyof TabRoutes, string>;

/** A tab with the `tabBarBadge` option shows that count on its icon. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const selected = index === state.index;
        const color = selected ? 'primary' : 'muted';
        const badge = descriptors[route.key]?.options.tabBarBadge;
        return (
          <View key={route.key} style={styles.slot}>
            <Tappable
              role="tab"
              aria-selected={selected}
              label={t(`common.tabs.${name}`)}
              accessibilityHint={badge ? `${t('alerts.unread')}: ${badge}` : undefined}
              onPress={() => navigation.navigate(name, route.params)}
              style={styles.tab}
            >
              <View style={[styles.pill, selected && styles.selectedPill]}>
                <Icon name={selected ? ICONS[name] : `${ICONS[name]}-outline`} color={color} />
              </View>
              <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {t(`common.tabs.${name}`)}
              </Text>
            </Tappable>
            {Boolean(badge) && (
              <Text aria-hidden variant="tab" color="onPrimary" style={styles.badge}>
                {badge}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: EDGE_WIDTH,
    borderTopColor: colors.edge,
  },
  slot: { flex: 1 },
  tab: { alignItems: 'center', gap: 2, paddingVertical: 6 },
  pill: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.pill },
  selectedPill: { backgroundColor: colors.tint },
  badge: {
    position: 'absolute',
    top: space.xs,
    left: '56%',
    pointerEvents: 'none',
    minWidth: 18,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    overflow: 'hidden',
    textAlign: 'center',
    backgroundColor: colors.danger,
  },
});
