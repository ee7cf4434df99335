import { historyItemSchema, pageOf } from '@potato/core';
import { historyQuerySchema, listHistory } from '../../history/listHistory.ts';
import type { Routes } from '../../http/route.ts';

export const historyRoutes: Routes = async (api, { context }) => {
  api.get(
    '/history',
    {
      schema: {
        summary: 'Analyses and alerts, newest first; q searches their names and their fields',
        querystring: historyQuerySchema,
        response: { 200: pageOf(historyItemSchema) },
      },
    },
    ({ user, query }) => listHistory(context, user, query),
  );
};
