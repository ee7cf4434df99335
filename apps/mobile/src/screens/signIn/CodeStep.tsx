import { verificationSchema } from '@potato/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { StepHeader } from '../../components/Header.tsx';
import { Notice } from '../../components/Notice.tsx';
import { Screen } from '../../components/Screen.tsx';
import { Text } from '../../components/Text.tsx';
import { TextField } from '../../components/TextField.tsx';
import { showToast } from '../../components/Toast.tsx';
import { useHardwareBack } from '../../hooks/useHardwareBack.ts';
import { useRequestCode, useVerifyCode, type SentCode } from '../../hooks/useSignIn.ts';
import { errorText } from '../../i18n/errorText.ts';
import { styles } from './styles/signIn.styles.ts';

interface Props {
  sent: SentCode;
  onResent: (sent: SentCode) => void;
  onBack: () => void;
}

export function CodeStep({ sent: { email, trialCode }, onResent, onBack }: Props) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [invalid, setInvalid] = useState(false);
  const verify = useVerifyCode(email);
  const resend = useRequestCode((sent) => {
    onResent(sent);
    type('');
    showToast(t('signIn.resent'));
  });
  const failure = verify.error ? errorText(verify.error) : undefined;
  useHardwareBack(onBack);

  function type(text: string) {
    setCode(text);
    setInvalid(false);
    verify.reset();
  }

  function submit() {
    const { data } = verificationSchema.safeParse({ email, code });
    setInvalid(!data);
    if (data) verify.mutate(data.code);
  }

  return (
    <Screen
      header={<StepHeader step={2} steps={2} onBack={onBack} />}
      footer={<Button label={t('signIn.submit')} busy={verify.isPending} onPress={submit} />}
    >
      <Text variant="title" centred>
        {t('signIn.codeTitle')}
      </Text>
      {trialCode ? (
        <Notice text={t('signIn.trialCode', { code: trialCode })} />
      ) : (
        <Text color="muted" centred>
          {t('signIn.codeSentTo', { email })}
        </Text>
      )}
      <TextField
        label={t('signIn.code')}
        error={invalid ? t('signIn.codeInvalid') : failure}
        value={code}
        onChangeText={type}
        onSubmitEditing={submit}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      {resend.error && <Notice tone="error" text={errorText(resend.error)} />}
      <Button
        variant="quiet"
        label={t('signIn.resend')}
        busy={resend.isPending}
        onPress={() => resend.mutate(email)}
      />
    </Screen>
  );
}
