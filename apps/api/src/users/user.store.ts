import type { Locale, User, UserPatch } from '@potato/core';
import { eq } from 'drizzle-orm';
import type { Backend } from '../context.ts';
import type { Database } from '../db/database.ts';
import { signInCodes } from '../db/tables/auth.table.ts';
import { users, type UserRow } from '../db/tables/users.table.ts';
import { found } from '../errors.ts';
import { discardPhotos, discardPhotosLater } from '../photos/discardPhotos.job.ts';

export const isPro = ({ proUntil }: UserRow): boolean => proUntil !== null && proUntil > new Date();

export const presentUser = (user: UserRow): User => ({
  ...user,
  plan: isPro(user) ? 'pro' : 'free',
  proUntil: user.proUntil?.toISOString() ?? null,
  createdAt: user.createdAt.toISOString(),
});

const selectUser = (db: Database, id: string) => db.select().from(users).where(eq(users.id, id));

export const getUser = async (db: Database, id: string): Promise<UserRow> =>
  found(await selectUser(db, id), 'user');

/** Makes other changes to this user's quota wait. Lock the user before any of their rows. */
export const lockUser = async (tx: Database, id: string): Promise<UserRow> =>
  found(await selectUser(tx, id).for('no key update'), 'user');

export async function findOrCreateUser(db: Database, authId: string, locale?: Locale) {
  const rows = await db
    .insert(users)
    .values({ authId, locale })
    .onConflictDoUpdate({ target: users.authId, set: { authId, locale } })
    .returning();
  return found(rows, 'user');
}

export async function updateUser(db: Database, user: UserRow, patch: UserPatch): Promise<UserRow> {
  if (Object.keys(patch).length === 0) return user;
  return found(await db.update(users).set(patch).where(eq(users.id, user.id)).returning(), 'user');
}

export async function eraseUser(backend: Backend, { id: userId, authId }: UserRow): Promise<void> {
  await backend.db.transaction(async (tx) => {
    await tx.delete(signInCodes).where(eq(signInCodes.email, authId));
    await tx.delete(users).where(eq(users.id, userId));
    await discardPhotosLater(backend, { userId }, tx);
  });
  await discardPhotos(backend, { userId });
}
