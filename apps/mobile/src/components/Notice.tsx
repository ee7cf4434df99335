import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors.ts';
import { radius, space } from '../../constants/layout.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Text } from './Text.tsx';

const TONES = {
  info: { ground: 'tint', ink: 'primary', icon: 'information-circle' },
  warning: { ground: 'warningTint', ink: 'warning', icon: 'alert-circle' },
  error: { ground: 'dangerTint', ink: 'danger', icon: 'alert-circle' },
} as const;

interface Props {
  text: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** What the user can do about it. */
  children?: ReactNode;
}

export function Notice({ text, tone = 'info', icon, children }: Props) {
  const { ground, ink, icon: toneIcon } = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: colors[ground] }]}
    >
      <View style={styles.line}>
        <Icon name={icon ?? toneIcon} color={ink} />
        <Text style={styles.text}>{text}</Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.sm, padding: space.md, borderRadius: radius.button },
  line: { flexDirection: 'row', gap: space.sm },
  text: { flex: 1 },
});
