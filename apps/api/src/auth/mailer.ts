import type { Locale } from '@potato/core';
import { createTransport } from 'nodemailer';
import type { Settings } from '../settings.ts';
import { CODE_MINUTES } from './signInCode.store.ts';

const TIMEOUT_MS = 8000;

const CODE_MAIL: Record<Locale, { subject: string; note: string }> = {
  en: {
    subject: 'Your sign-in code',
    note: `It works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this message.`,
  },
  es: {
    subject: 'Su código de acceso',
    note: `Sirve una sola vez, durante ${CODE_MINUTES} minutos. Si no lo pidió, ignore este mensaje.`,
  },
  pt: {
    subject: 'Seu código de acesso',
    note: `Ele vale uma só vez, por ${CODE_MINUTES} minutos. Se você não o pediu, ignore esta mensagem.`,
  },
  hi: {
    subject: 'आपका साइन-इन कोड',
    note: `यह कोड ${CODE_MINUTES} मिनट तक और केवल एक बार चलेगा। अगर आपने इसे नहीं माँगा है, तो इस संदेश को अनदेखा करें।`,
  },
};

export interface Mailer {
  sendCode(email: string, code: string, locale: Locale): Promise<void>;
}

/** Mail servers mostly insist that the sender is the account that logged in. */
function defaultSender(smtpUrl: string): string {
  const { username, hostname } = new URL(smtpUrl);
  const account = decodeURIComponent(username);
  return `Potato Diagnosis <${account.includes('@') ? account : `no-reply@${hostname}`}>`;
}

export function createMailer({ SMTP_URL: url, MAIL_FROM }: Settings): Mailer | null {
  if (!url) return null;
  const from = MAIL_FROM ?? defaultSender(url);
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
    dnsTimeout: TIMEOUT_MS,
  });
  return {
    async sendCode(to, code, locale) {
      const { subject, note } = CODE_MAIL[locale];
      const text = `${subject}:\n\n${code}\n\n${note}\n`;
      await transport.sendMail({ from, to, subject, text, textEncoding: 'quoted-printable' });
    },
  };
}
