import { codeRequestSchema } from '@potato/core';
import { addDays } from 'date-fns';
import { eq } from 'drizzle-orm';
import type { Backend } from '../context.ts';
import type { Database } from '../db/database.ts';
import { users, type UserRow } from '../db/tables/users.table.ts';

async function changeUser(db: Database, typedEmail: string, change: Partial<UserRow>) {
  const email = codeRequestSchema.shape.email.safeParse(typedEmail).data ?? typedEmail;
  const [user] = await db.update(users).set(change).where(eq(users.authId, email)).returning();
  if (!user) throw new Error(`No account has the address ${email}. It must sign in once first.`);
  return user;
}

export async function grantOperator({ db }: Backend, grant: { email: string; revoke: boolean }) {
  const user = await changeUser(db, grant.email, { role: grant.revoke ? 'grower' : 'operator' });
  return `${user.authId} is now ${grant.revoke ? 'a grower' : 'an operator'}.`;
}

/** Null days end Pro. */
export async function grantPro({ db }: Backend, grant: { email: string; days: number | null }) {
  const proUntil = grant.days === null ? null : addDays(new Date(), grant.days);
  const user = await changeUser(db, grant.email, { proUntil });
  return proUntil
    ? `${user.authId} has Pro until ${proUntil.toISOString().slice(0, 10)}.`
    : `${user.authId} is now on the free plan.`;
}
