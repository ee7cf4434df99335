import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../constants/colors.ts';
import { EDGE_WIDTH, radius, space } from '../../constants/layout.ts';
import type { Drawing } from '../art/drawing.ts';
import { PixelArt } from './PixelArt.tsx';
import { Tappable } from './Tappable.tsx';
import { Text } from './Text.tsx';

interface Props {
  drawing: Drawing;
  label: string;
  selected: boolean;
  onPress: () => void;
  /** Give it its share of the row. */
  style: StyleProp<ViewStyle>;
}

/** One of a set of choices, as a drawing above its name. */
export function PictureTile({ drawing, label, selected, onPress, style }: Props) {
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      label={label}
      onPress={onPress}
      style={[styles.tile, selected && styles.selected, style]}
    >
      <PixelArt drawing={drawing} size={48} />
      <Text variant="label" color="primary" centred maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    borderWidth: EDGE_WIDTH,
    borderColor: colors.edge,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.tint,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
});
