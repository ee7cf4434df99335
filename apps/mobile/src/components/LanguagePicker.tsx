import { LOCALES, type Locale } from '@potato/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLocale } from '../hooks/useLocale.ts';
import { LANGUAGE_NAMES } from '../i18n/index.ts';
import { Chip } from './Chip.tsx';
import { Row } from './Row.tsx';

export function LanguagePicker({ onChange }: { onChange: (locale: Locale) => void }) {
  const { t } = useTranslation();
  const current = useLocale();
  return (
    <Row role="radiogroup" aria-label={t('common.language')}>
      {LOCALES.map((locale) => (
        <Chip
          key={locale}
          label={LANGUAGE_NAMES[locale]}
          locale={locale}
          selected={locale === current}
          onPress={() => onChange(locale)}
          style={styles.half}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: '45%' } });
