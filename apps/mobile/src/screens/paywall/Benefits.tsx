import { FREE_ANALYSES, FREE_CONVERSATIONS } from '@potato/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card.tsx';
import { Potato } from '../../components/PixelArt.tsx';
import { Text } from '../../components/Text.tsx';
import { styles } from './styles/paywall.styles.ts';

const BENEFITS = [
  { name: 'analyses', free: FREE_ANALYSES },
  { name: 'chats', free: FREE_CONVERSATIONS },
] as const;

export function Benefits() {
  const { t } = useTranslation();
  return (
    <Card style={styles.benefits}>
      <Potato size={72} />
      <View style={styles.words}>
        {BENEFITS.map(({ name, free }) => (
          <View key={name}>
            <Text variant="strong">{t(`paywall.${name}`)}</Text>
            <Text variant="small" color="muted">
              {t('paywall.freeHas', { free })}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
