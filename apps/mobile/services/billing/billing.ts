import type { BillingPeriod } from '@potato/core';

/** An app store. It only issues receipts: the server checks them, and decides the plan. */
export interface Billing {
  /** The receipt, or null when the payment was declined or called off. */
  purchase(period: BillingPeriod): Promise<string | null>;
  /** The receipts of earlier purchases, newest first. */
  restore(): Promise<string[]>;
}
