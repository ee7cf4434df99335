import type { Locale } from '@potato/core';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors.ts';
import { EDGE_WIDTH, radius, space } from '../../constants/layout.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Tappable, type TappableProps } from './Tappable.tsx';
import { Text } from './Text.tsx';

interface Props extends TappableProps {
  /** Given, the chip is one of a set of choices; left out, it is a button. */
  selected?: boolean;
  icon?: IconName;
  locale?: Locale;
}

export function Chip({ label, selected, icon, locale, style, ...props }: Props) {
  const ink = selected ? 'onPrimary' : 'primary';
  return (
    <Tappable
      label={label}
      {...(selected !== undefined && { role: 'radio', 'aria-checked': selected })}
      style={[styles.chip, selected && styles.selected, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant="strong" color={ink} locale={locale} style={styles.label} centred>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.sheet,
    borderWidth: EDGE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});
