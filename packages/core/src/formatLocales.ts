import type { Locale } from './catalogue.ts';

/** For `Intl`: day before month in English, and Latin digits in Hindi. */
export const FORMAT_LOCALES: Record<Locale, string> = {
  en: 'en-GB',
  es: 'es',
  pt: 'pt-BR',
  hi: 'hi-u-nu-latn',
};
