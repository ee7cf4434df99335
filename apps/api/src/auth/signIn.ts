import type { Locale, Session } from '@potato/core';
import type { Context } from '../context.ts';
import { Refusal } from '../errors.ts';
import { findOrCreateUser, presentUser } from '../users/user.store.ts';
import { countUse, uncountUse } from './rateLimit.store.ts';
import { openSession } from './session.store.ts';
import { drawCode, redeemCode, storeCode } from './signInCode.store.ts';

interface Applicant {
  email: string;
  locale?: Locale;
  /** The network address that the request came from. */
  ip: string;
}

/** A mail that fails leaves the earlier code working, and does not count towards the limits. */
export async function issueCode({ db, mailer, log }: Context, { email, locale, ip }: Applicant) {
  const uses = [
    ['codesFromNetwork', ip],
    ['codesForEmail', email],
    ['dailyCodesForEmail', email],
  ] as const;
  await db.transaction(async (tx) => {
    for (const [limit, subject] of uses) await countUse(tx, limit, subject);
  });
  const code = drawCode();
  try {
    await mailer?.sendCode(email, code, locale ?? 'en');
  } catch (err) {
    log.error({ err }, 'A sign-in code could not be mailed');
    for (const [limit, subject] of uses) await uncountUse(db, limit, subject);
    throw new Refusal('mail_unavailable', 'The code could not be mailed to that address.', 30);
  }
  await storeCode(db, email, code);
  return code;
}

export async function signIn(
  { db }: Context,
  { email, locale, ip }: Applicant,
  code: string,
): Promise<Session> {
  await countUse(db, 'guessesFromNetwork', ip);
  if (!(await redeemCode(db, email, code))) {
    throw new Refusal('invalid_code', 'The code is wrong, used or expired.');
  }
  const user = await findOrCreateUser(db, email, locale);
  return { token: await openSession(db, user.id), user: presentUser(user) };
}
