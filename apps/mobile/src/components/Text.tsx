import type { Locale } from '@potato/core';
import { Text as NativeText, type TextProps } from 'react-native';
import { colors, type ColorName } from '../../constants/colors.ts';
import { typeface, type TextVariant } from '../../constants/fonts.ts';
import { useLocale } from '../hooks/useLocale.ts';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centred?: boolean;
  /** For a text in another language than the app's, such as the name of a language. */
  locale?: Locale;
}

const HEADING_LEVELS: Partial<Record<TextVariant, number>> = { title: 1, heading: 2 };

/** `title` and `heading` are green, and are announced as headings. */
export function Text({ variant = 'body', color, centred, locale, style, ...props }: Props) {
  const appLocale = useLocale();
  const level = HEADING_LEVELS[variant];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={level || variant === 'display' ? 1.4 : 2}
      style={[
        typeface(variant, locale ?? appLocale),
        { color: colors[color ?? (level ? 'primary' : 'text')] },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
