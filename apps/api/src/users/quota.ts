import { FREE_ANALYSES, FREE_CONVERSATIONS } from '@potato/core';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import { users, type UserRow } from '../db/tables/users.table.ts';
import { Refusal } from '../errors.ts';
import { isPro } from './user.store.ts';

const QUOTAS = {
  analyses: { counter: 'freeAnalysesUsed', free: FREE_ANALYSES },
  conversations: { counter: 'freeChatsUsed', free: FREE_CONVERSATIONS },
} as const;
type Quota = keyof typeof QUOTAS;

export const isUsedUp = (user: UserRow, quota: Quota): boolean =>
  !isPro(user) && user[QUOTAS[quota].counter] >= QUOTAS[quota].free;

export const quotaExceeded = (quota: Quota): Refusal =>
  new Refusal(
    'quota_exceeded',
    `The ${QUOTAS[quota].free} free ${quota} are used. Pro has no limit.`,
  );

async function addToCount(tx: Database, userId: string, quota: Quota, change: number) {
  const { counter } = QUOTAS[quota];
  await tx
    .update(users)
    .set({ [counter]: sql`${users[counter]} + ${change}` })
    .where(eq(users.id, userId));
}

/** Takes the row that `lockUser` gave, and tells whether a free use was counted. */
export async function spendQuota(tx: Database, user: UserRow, quota: Quota): Promise<boolean> {
  if (isPro(user)) return false;
  if (isUsedUp(user, quota)) throw quotaExceeded(quota);
  await addToCount(tx, user.id, quota, 1);
  return true;
}

export const refundAnalysis = (tx: Database, userId: string): Promise<void> =>
  addToCount(tx, userId, 'analyses', -1);
