import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../constants/colors.ts';
import { EDGE_WIDTH, radius, space } from '../../constants/layout.ts';
import { Tappable } from './Tappable.tsx';

type Props = { children: ReactNode; style?: StyleProp<ViewStyle> } & (
  { onPress: () => void; label: string } | { onPress?: undefined; label?: undefined }
);

export function Card({ onPress, label, style, children }: Props) {
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Tappable label={label} onPress={onPress} style={[styles.card, style]}>
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: EDGE_WIDTH,
    borderColor: colors.edge,
    backgroundColor: colors.surface,
  },
});
