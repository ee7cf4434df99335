import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors } from '../../constants/colors.ts';
import { typeface } from '../../constants/fonts.ts';
import { EDGE_WIDTH, radius, space, TOUCH_TARGET } from '../../constants/layout.ts';
import { useLocale } from '../hooks/useLocale.ts';

export interface InputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** The bare box. `TextField` adds a visible label and an error. */
export function Input({ label, style, ...props }: InputProps) {
  const { fontFamily, fontSize } = typeface('body', useLocale());
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      selectionColor={colors.outline}
      style={[inputStyles.box, { fontFamily, fontSize }, style]}
      {...props}
    />
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    borderWidth: EDGE_WIDTH,
    borderColor: colors.outline,
    outlineColor: colors.primary,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
});
