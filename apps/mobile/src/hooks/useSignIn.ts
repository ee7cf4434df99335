import { useMutation } from '@tanstack/react-query';
import { requestCode, verifyCode } from '../../services/auth.api.ts';
import { startSession } from '../../services/session.store.ts';
import { useLocale } from './useLocale.ts';

export interface SentCode {
  email: string;
  trialCode?: string;
}

export function useRequestCode(onSent: (sent: SentCode) => void) {
  const locale = useLocale();
  return useMutation({
    mutationFn: (email: string) => requestCode(email, locale),
    onSuccess: ({ trialCode }, email) => onSent({ email, trialCode }),
  });
}

export function useVerifyCode(email: string) {
  const locale = useLocale();
  return useMutation({
    mutationFn: (code: string) => verifyCode(email, code, locale),
    onSuccess: startSession,
  });
}
