import type { Message } from '@potato/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Potato } from '../../components/PixelArt.tsx';
import { Text } from '../../components/Text.tsx';
import { styles } from './styles/chat.styles.ts';

export function Reply({ text, thinking }: { text: string; thinking?: boolean }) {
  return (
    <View testID={thinking ? undefined : 'reply'} style={styles.reply}>
      <View style={styles.avatar}>
        <Potato mood={thinking ? 'curious' : 'happy'} size={32} />
      </View>
      <Text selectable color={thinking ? 'muted' : 'text'} style={styles.replyText}>
        {text}
      </Text>
    </View>
  );
}

export function GrowerMessage({ message }: { message: Pick<Message, 'text' | 'contextTags'> }) {
  const { t } = useTranslation();
  const tags = message.contextTags.map((tag) => t(`chat.tags.${tag}`));
  return (
    <View testID="grower-message" style={styles.bubble}>
      <Text color="onPrimary">{message.text || tags.join(', ')}</Text>
    </View>
  );
}
