import { alertSchema, pageOf } from '@potato/core';
import { listAlerts, stampAlert } from '../../alerts/alert.store.ts';
import { presentAlert } from '../../alerts/presentAlert.ts';
import { pageQuerySchema, toPage } from '../../db/paging.ts';
import { idParamsSchema, noContentSchema, type Routes } from '../../http/route.ts';

export const alertRoutes: Routes = async (api, { context: { db } }) => {
  api.get(
    '/alerts',
    {
      schema: {
        summary: 'Your weather alerts, newest first',
        querystring: pageQuerySchema,
        response: { 200: pageOf(alertSchema) },
      },
    },
    async ({ user, query }) =>
      toPage(await listAlerts(db, user.id, query), query, ({ alert, fieldName }) =>
        presentAlert(alert, fieldName, user),
      ),
  );

  api.post(
    '/alerts/:id/read',
    {
      schema: {
        summary: 'Mark an alert as read',
        params: idParamsSchema,
        response: { 200: alertSchema },
      },
    },
    async ({ user, params }) => {
      const alert = await stampAlert(db, user.id, params.id, 'readAt');
      return presentAlert(alert, alert.fieldName, user);
    },
  );

  api.delete(
    '/alerts/:id',
    {
      schema: {
        summary: 'Delete an alert; only a higher urgency raises it again',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, params }, reply) => {
      await stampAlert(db, user.id, params.id, 'deletedAt');
      return reply.status(204).send();
    },
  );
};
