import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { Tappable } from './Tappable.tsx';
import { Text } from './Text.tsx';

/** The weather's licence asks for this link wherever its data is shown. */
export function WeatherCredit() {
  const { t } = useTranslation();
  return (
    <Tappable
      role="link"
      label={t('common.weatherCredit')}
      onPress={() => void Linking.openURL('https://open-meteo.com/')}
      style={styles.link}
    >
      <Text variant="small" color="muted" centred style={styles.words}>
        {t('common.weatherCredit')}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'center', justifyContent: 'center' },
  words: { textDecorationLine: 'underline' },
});
