import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../constants/colors.ts';
import { EDGE_WIDTH, radius, space } from '../../constants/layout.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Tappable } from './Tappable.tsx';
import { Text } from './Text.tsx';

const INKS = {
  filled: 'onPrimary',
  outlined: 'primary',
  quiet: 'primary',
  danger: 'danger',
} as const;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof INKS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a `Row` with its neighbours, and wraps when the words are too long for that. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: Props) {
  const { label, onPress, variant = 'filled', icon, busy, disabled, grow, style } = props;
  const ink = INKS[variant];
  return (
    <Tappable
      label={label}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, styles[variant], grow && styles.grow, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text
        variant={variant === 'quiet' ? 'strong' : 'button'}
        color={ink}
        centred
        style={styles.label}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const outline = { minHeight: 52, borderWidth: EDGE_WIDTH, paddingHorizontal: space.lg };

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.button,
  },
  filled: { ...outline, borderColor: colors.primary, backgroundColor: colors.primary },
  outlined: { ...outline, borderColor: colors.primary, backgroundColor: colors.surface },
  danger: { ...outline, borderColor: colors.danger, backgroundColor: colors.surface },
  quiet: {},
  grow: { flexGrow: 1, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
