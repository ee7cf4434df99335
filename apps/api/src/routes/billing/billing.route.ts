import { receiptSchema, userSchema } from '@potato/core';
import { redeemReceipt } from '../../billing/redeemReceipt.ts';
import type { Routes } from '../../http/route.ts';
import { presentUser } from '../../users/user.store.ts';

export const billingRoutes: Routes = async (api, { context }) => {
  api.post(
    '/billing/receipts',
    {
      schema: {
        summary: "Buy or restore Pro with a store's receipt",
        body: receiptSchema,
        response: { 200: userSchema },
      },
    },
    async ({ user, body }) => presentUser(await redeemReceipt(context, user.id, body.receipt)),
  );
};
