import { BILLING_PERIODS, type BillingPeriod } from '@potato/core';
import { addMonths } from 'date-fns';
import { z } from 'zod';

/** One paid period. A renewal is another payment, with its own reference. */
interface Payment {
  paymentRef: string;
  period: BillingPeriod;
  currentPeriodEnd: Date;
}

/** Connecting an app store means writing one of these, and passing it in `startServer`. */
export interface ReceiptChecker {
  kind: 'local' | 'store';
  /** Null for a receipt that the store does not stand behind. */
  check(receipt: string): Promise<Payment | null>;
}

const MONTHS: Record<BillingPeriod, number> = { month: 1, year: 12 };
const localReceiptSchema = z.tuple([z.literal('local'), z.enum(BILLING_PERIODS), z.guid()]);

/** Anyone can write these receipts, so only the trial takes them. */
export const localReceiptChecker: ReceiptChecker = {
  kind: 'local',
  async check(receipt) {
    const parts = localReceiptSchema.safeParse(receipt.split(':')).data;
    if (!parts) return null;
    const [, period, id] = parts;
    const currentPeriodEnd = addMonths(new Date(), MONTHS[period]);
    return { paymentRef: `local:${id}`, period, currentPeriodEnd };
  },
};
