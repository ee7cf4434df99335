import { MAX_MESSAGE_LENGTH } from '@potato/core';
import { useTranslation } from 'react-i18next';
import { Platform, View, type TextInputKeyPressEvent } from 'react-native';
import { IconButton } from '../../components/IconButton.tsx';
import { Input, inputStyles } from '../../components/Input.tsx';
import { Notice } from '../../components/Notice.tsx';
import { Text } from '../../components/Text.tsx';
import { useFormat } from '../../hooks/useFormat.ts';
import { styles } from './styles/chat.styles.ts';

interface Props {
  text: string;
  onChangeText: (text: string) => void;
  disabled: boolean;
  onSend: () => void;
}

export function Composer({ text, onChangeText, disabled, onSend }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { length } = text.trim();
  const tooLong = length > MAX_MESSAGE_LENGTH;
  const canSend = !disabled && length > 0 && !tooLong;

  /** In a browser Enter sends, unless Shift is held or it only confirms a composed word. */
  function sendOnEnter(event: TextInputKeyPressEvent) {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    if (canSend) onSend();
  }

  return (
    <>
      {tooLong && (
        <Notice
          tone="error"
          text={t('chat.tooLong', {
            length: format.number(length),
            max: format.number(MAX_MESSAGE_LENGTH),
          })}
        />
      )}
      <View style={styles.composer}>
        <View style={styles.growingBox}>
          {/* An unseen copy of the text gives the box its height, on phones and in browsers alike. */}
          <Text aria-hidden style={styles.measure}>
            {text}{' '}
          </Text>
          <Input
            multiline
            label={t('chat.placeholder')}
            placeholder={t('chat.placeholder')}
            value={text}
            onChangeText={onChangeText}
            onKeyPress={Platform.OS === 'web' ? sendOnEnter : undefined}
            style={[styles.input, tooLong && inputStyles.invalid]}
          />
        </View>
        <IconButton
          icon="arrow-up"
          color="onPrimary"
          label={t('chat.send')}
          disabled={!canSend}
          onPress={onSend}
          style={styles.send}
        />
      </View>
    </>
  );
}
