import { addMinutes } from 'date-fns';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import type { Database } from '../db/database.ts';
import { signInCodes } from '../db/tables/auth.table.ts';

export const CODE_MINUTES = 10;
const MAX_GUESSES = 5;

/** There are only a million codes, so a fast hash would not hide one. */
const hashCode = async (code: string, salt: string): Promise<string> =>
  (await promisify<string, string, number, Buffer>(scrypt)(code, salt, 32)).toString('hex');

export const drawCode = (): string => String(randomInt(1_000_000)).padStart(6, '0');

/** Replaces any earlier code for the address. */
export async function storeCode(db: Database, email: string, code: string): Promise<void> {
  const salt = randomBytes(16).toString('hex');
  const codeHash = await hashCode(code, salt);
  const fresh = { salt, codeHash, guesses: 0, expiresAt: addMinutes(new Date(), CODE_MINUTES) };
  await db
    .insert(signInCodes)
    .values({ email, ...fresh })
    .onConflictDoUpdate({ target: signInCodes.email, set: fresh });
}

/** The guess is counted before it is compared, so parallel guesses gain nothing. */
export async function redeemCode(db: Database, email: string, code: string): Promise<boolean> {
  const forEmail = eq(signInCodes.email, email);
  const [stored] = await db
    .update(signInCodes)
    .set({ guesses: sql`${signInCodes.guesses} + 1` })
    .where(
      and(forEmail, lt(signInCodes.guesses, MAX_GUESSES), gt(signInCodes.expiresAt, new Date())),
    )
    .returning();
  if (!stored) return false;
  const matches = eq(signInCodes.codeHash, await hashCode(code, stored.salt));
  return (await db.delete(signInCodes).where(and(forEmail, matches)).returning()).length > 0;
}
