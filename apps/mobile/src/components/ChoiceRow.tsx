import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors.ts';
import { EDGE_WIDTH, radius, space } from '../../constants/layout.ts';
import { Icon } from './Icon.tsx';
import { Tappable } from './Tappable.tsx';
import { Text } from './Text.tsx';

interface Props {
  label: string;
  detail?: string;
  selected: boolean;
  onPress: () => void;
}

/** One of a list of choices, such as in a `Sheet`. */
export function ChoiceRow({ label, detail, selected, onPress }: Props) {
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      label={label}
      onPress={onPress}
      style={[styles.row, selected && styles.selected]}
    >
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        {Boolean(detail) && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </View>
      <Icon
        name={selected ? 'checkmark-circle' : 'ellipse-outline'}
        color={selected ? 'primary' : 'outline'}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    borderWidth: EDGE_WIDTH,
    borderColor: colors.edge,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.tint },
  words: { flex: 1 },
});
