import { addSeconds, differenceInSeconds } from 'date-fns';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import { rateLimits } from '../db/tables/auth.table.ts';
import { found, Refusal } from '../errors.ts';
import { sha256 } from '../sha256.ts';

const MINUTE = 60;
const HOUR = 60 * MINUTE;

/** A village may share one network address, so those limits are wide. */
const RATE_LIMITS = {
  codesForEmail: { most: 5, seconds: 15 * MINUTE, of: 'sign-in codes' },
  dailyCodesForEmail: { most: 20, seconds: 24 * HOUR, of: 'sign-in codes' },
  codesFromNetwork: { most: 300, seconds: HOUR, of: 'sign-in codes' },
  guessesFromNetwork: { most: 600, seconds: HOUR, of: 'sign-in attempts' },
  freeUploads: { most: 120, seconds: HOUR, of: 'photos' },
  refinements: { most: 600, seconds: MINUTE, of: 'messages' },
} as const;
type RateLimit = keyof typeof RATE_LIMITS;

/** Counts one use in the database, so that the limit holds across processes and restarts. */
export async function countUse(db: Database, limit: RateLimit, subject: string): Promise<void> {
  const { most, seconds, of } = RATE_LIMITS[limit];
  const now = new Date();
  const lapsed = sql`${rateLimits.expiresAt} <= ${now.toISOString()}`;
  const rows = await db
    .insert(rateLimits)
    .values({ keyHash: sha256(limit, subject), used: 1, expiresAt: addSeconds(now, seconds) })
    .onConflictDoUpdate({
      target: rateLimits.keyHash,
      set: {
        used: sql`case when ${lapsed} then 1 else ${rateLimits.used} + 1 end`,
        expiresAt: sql`case when ${lapsed} then excluded.expires_at else ${rateLimits.expiresAt} end`,
      },
    })
    .returning();
  const { used, expiresAt } = found(rows, 'limit');
  if (used <= most) return;
  const wait = differenceInSeconds(expiresAt, now, { roundingMethod: 'ceil' });
  throw new Refusal('rate_limited', `Too many ${of}. Try again in ${wait} seconds.`, wait);
}

export async function uncountUse(db: Database, limit: RateLimit, subject: string): Promise<void> {
  await db
    .update(rateLimits)
    .set({ used: sql`${rateLimits.used} - 1` })
    .where(eq(rateLimits.keyHash, sha256(limit, subject)));
}
