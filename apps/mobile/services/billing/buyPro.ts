import type { BillingPeriod } from '@potato/core';
import { redeemReceipt } from '../account.api.ts';
import { errorCode } from '../serviceError.ts';
import { setUser } from '../session.store.ts';
import type { Billing } from './billing.ts';

export async function buyPro(billing: Billing, period: BillingPeriod) {
  const receipt = await billing.purchase(period);
  if (!receipt) return 'declined';
  setUser(await redeemReceipt(receipt));
  return 'pro';
}

/** A receipt that has run out, or is another account's, does not stop the others. */
export async function restorePro(billing: Billing) {
  let restored = false;
  for (const receipt of await billing.restore()) {
    try {
      setUser(await redeemReceipt(receipt));
      restored = true;
    } catch (error) {
      if (errorCode(error) !== 'receipt_refused') throw error;
    }
  }
  return restored ? 'pro' : 'nothingToRestore';
}
