import { useState } from 'react';
import type { SentCode } from '../../hooks/useSignIn.ts';
import { CodeStep } from './CodeStep.tsx';
import { EmailStep } from './EmailStep.tsx';

export function SignInScreen() {
  const [email, setEmail] = useState('');
  const [sent, setSent] = useState<SentCode | null>(null);

  if (sent) return <CodeStep sent={sent} onResent={setSent} onBack={() => setSent(null)} />;
  return <EmailStep email={email} onChangeEmail={setEmail} onSent={setSent} />;
}
