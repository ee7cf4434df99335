import { LOCALES, type Locale } from '@potato/core';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import { en } from './en/index.ts';
import { es } from './es/index.ts';
import { hi } from './hi/index.ts';
import { pt } from './pt/index.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The type makes a text that is missing in any language a compile error. */
export const resources: Record<Locale, { translation: typeof en }> = {
  en: { translation: en },
  es: { translation: es },
  pt: { translation: pt },
  hi: { translation: hi },
};

export const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  es: 'Español',
  pt: 'Português',
  hi: 'हिन्दी',
};

const phoneLanguage = getLocales()
  .map(({ languageCode }) => LOCALES.find((locale) => locale === languageCode))
  .find(Boolean);

if (Platform.OS === 'web') {
  i18next.on('languageChanged', (language) => (document.documentElement.lang = language));
}

void i18next.use(initReactI18next).init({
  resources,
  lng: phoneLanguage ?? 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});
