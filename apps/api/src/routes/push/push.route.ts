import { pageOf, pushSchema } from '@potato/core';
import type { Routes } from '../../http/route.ts';
import { collectPushes } from '../../push/localPushSender.ts';

export const pushRoutes: Routes = async (api, { context }) => {
  api.post(
    '/push/collect',
    {
      schema: {
        summary: 'The waiting pushes, each handed over once',
        response: { 200: pageOf(pushSchema) },
      },
    },
    async ({ user }) => ({ items: await collectPushes(context.db, user), nextCursor: null }),
  );
};
