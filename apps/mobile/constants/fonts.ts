import type { Locale } from '@potato/core';
import type { TextStyle } from 'react-native';

export type TextVariant =
  'display' | 'title' | 'heading' | 'button' | 'body' | 'strong' | 'small' | 'label' | 'tab';

type Typeface = Pick<TextStyle, 'fontFamily' | 'fontSize' | 'lineHeight'>;

const face = (fontFamily: string, fontSize: number, lineHeight: number): Typeface => ({
  fontFamily,
  fontSize,
  lineHeight,
});

const latin: Record<TextVariant, Typeface> = {
  display: face('Jersey10', 38, 36),
  title: face('Jersey10', 30, 30),
  heading: face('Jersey10', 25, 26),
  button: face('Jersey10', 23, 24),
  body: face('Nunito', 16, 23),
  strong: face('NunitoBold', 16, 23),
  small: face('Nunito', 14, 19),
  label: face('NunitoBold', 14, 19),
  tab: face('NunitoBold', 11, 15),
};

/** Devanagari needs taller lines for its vowel signs. */
const devanagari: Record<TextVariant, Typeface> = {
  display: face('Baloo2Bold', 27, 40),
  title: face('Baloo2Bold', 23, 35),
  heading: face('Baloo2Bold', 19, 29),
  button: face('Baloo2Bold', 18, 27),
  body: face('Baloo2', 17, 26),
  strong: face('Baloo2Bold', 17, 26),
  small: face('Baloo2', 15, 22),
  label: face('Baloo2Bold', 15, 22),
  tab: face('Baloo2Bold', 13, 19),
};

export const typeface = (variant: TextVariant, locale: Locale): Typeface =>
  (locale === 'hi' ? devanagari : latin)[variant];
