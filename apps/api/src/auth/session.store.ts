import { addYears } from 'date-fns';
import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import type { Database } from '../db/database.ts';
import { sessions } from '../db/tables/auth.table.ts';
import { users, type UserRow } from '../db/tables/users.table.ts';
import { sha256 } from '../sha256.ts';

export async function openSession(db: Database, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insert(sessions)
    .values({ tokenHash: sha256(token), userId, expiresAt: addYears(new Date(), 1) });
  return token;
}

export async function findSessionUser(db: Database, token: string): Promise<UserRow | undefined> {
  const [user] = await db
    .select(getTableColumns(users))
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, sha256(token)), gt(sessions.expiresAt, new Date())));
  return user;
}

export async function closeSession(db: Database, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, sha256(token)));
}
