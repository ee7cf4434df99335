import { codeRequestSchema } from '@potato/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { LanguagePicker } from '../../components/LanguagePicker.tsx';
import { Potato } from '../../components/PixelArt.tsx';
import { Screen } from '../../components/Screen.tsx';
import { Text } from '../../components/Text.tsx';
import { TextField } from '../../components/TextField.tsx';
import { useRequestCode, type SentCode } from '../../hooks/useSignIn.ts';
import { errorText } from '../../i18n/errorText.ts';
import { styles } from './styles/signIn.styles.ts';

interface Props {
  email: string;
  onChangeEmail: (email: string) => void;
  onSent: (sent: SentCode) => void;
}

export function EmailStep({ email, onChangeEmail, onSent }: Props) {
  const { t, i18n } = useTranslation();
  const [invalid, setInvalid] = useState(false);
  const request = useRequestCode(onSent);
  const failure = request.error ? errorText(request.error) : undefined;

  function submit() {
    const { data } = codeRequestSchema.safeParse({ email });
    setInvalid(!data);
    if (data) request.mutate(data.email);
  }

  return (
    <Screen
      footer={
        <>
          <TextField
            label={t('signIn.email')}
            hint={t('signIn.emailHint')}
            error={invalid ? t('signIn.emailInvalid') : failure}
            value={email}
            onChangeText={(text) => {
              setInvalid(false);
              onChangeEmail(text);
            }}
            onSubmitEditing={submit}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
          />
          <Button label={t('signIn.sendCode')} busy={request.isPending} onPress={submit} />
        </>
      }
    >
      <View style={styles.hero}>
        <Potato size={144} />
        <Text role="heading" variant="display" color="primary" centred>
          {t('common.appName')}
        </Text>
        <Text color="muted" centred>
          {t('signIn.promise')}
        </Text>
      </View>
      <LanguagePicker onChange={(locale) => void i18n.changeLanguage(locale)} />
    </Screen>
  );
}
