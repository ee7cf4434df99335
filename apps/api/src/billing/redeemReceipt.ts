import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { subscriptions, users, type UserRow } from '../db/tables/users.table.ts';
import { found, Refusal } from '../errors.ts';
import { lockUser } from '../users/user.store.ts';

/** Sending a receipt again restores what it bought, and adds nothing. */
export async function redeemReceipt(
  { db, receiptChecker }: Context,
  userId: string,
  receipt: string,
): Promise<UserRow> {
  if (!receiptChecker) throw new Refusal('not_on_sale', 'Pro is not on sale on this server.');
  const payment = await receiptChecker.check(receipt);
  if (!payment) throw new Refusal('receipt_refused', 'The store does not know this receipt.');

  return db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const [paid] = await tx
      .insert(subscriptions)
      .values({ userId, ...payment })
      .onConflictDoUpdate({
        target: subscriptions.paymentRef,
        set: { paymentRef: payment.paymentRef },
      })
      .returning();
    if (paid?.userId !== userId) {
      throw new Refusal('receipt_refused', 'This purchase belongs to another account.');
    }
    if (paid.currentPeriodEnd <= new Date()) {
      throw new Refusal('receipt_refused', 'The period that this purchase paid for has ended.');
    }
    const proUntil = sql`greatest(${users.proUntil}, ${paid.currentPeriodEnd.toISOString()})`;
    const rows = await tx.update(users).set({ proUntil }).where(eq(users.id, userId)).returning();
    return found(rows, 'user');
  });
}
