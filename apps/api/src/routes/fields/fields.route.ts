import { fieldInputSchema, fieldSchema, outlookSchema, pageOf } from '@potato/core';
import { pageQuerySchema, toPage } from '../../db/paging.ts';
import {
  createField,
  deleteField,
  findField,
  listFields,
  updateField,
} from '../../fields/field.store.ts';
import { fieldPresenter, presentField, presentOutlook } from '../../fields/presentField.ts';
import {
  idParamsSchema,
  noContentSchema,
  retryHeadersSchema,
  retryKeyOf,
  type Routes,
} from '../../http/route.ts';

const fieldsQuerySchema = pageQuerySchema.extend({
  limit: pageQuerySchema.shape.limit.unwrap().default(100),
});

export const fieldRoutes: Routes = async (api, { context }) => {
  const { db } = context;

  api.get(
    '/fields',
    {
      schema: {
        summary: 'Your fields, newest first',
        querystring: fieldsQuerySchema,
        response: { 200: pageOf(fieldSchema) },
      },
    },
    async ({ user, query }) => {
      const rows = await listFields(db, user.id, query);
      return toPage(rows, query, await fieldPresenter(db, rows));
    },
  );

  api.post(
    '/fields',
    {
      schema: {
        summary: 'Add a field; its weather and risks follow in the background',
        headers: retryHeadersSchema,
        body: fieldInputSchema,
        response: { 200: fieldSchema },
      },
    },
    async ({ user, body, headers }) =>
      presentField(
        db,
        await createField(context, user, body, retryKeyOf(headers, JSON.stringify(body))),
      ),
  );

  api.get(
    '/fields/:id',
    { schema: { summary: 'One field', params: idParamsSchema, response: { 200: fieldSchema } } },
    async ({ user, params }) => presentField(db, await findField(db, user.id, params.id)),
  );

  api.patch(
    '/fields/:id',
    {
      schema: {
        summary: 'Change a field; its weather and risks follow in the background',
        params: idParamsSchema,
        body: fieldInputSchema.partial(),
        response: { 200: fieldSchema },
      },
    },
    async ({ user, params, body }) =>
      presentField(db, await updateField(context, user, params.id, body)),
  );

  api.delete(
    '/fields/:id',
    {
      schema: {
        summary: 'Delete a field with its weather and alerts; its analyses stay',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, params }, reply) => {
      await deleteField(db, user.id, params.id);
      return reply.status(204).send();
    },
  );

  api.get(
    '/fields/:id/outlook',
    {
      schema: {
        summary: "A field's 7-day forecast and active alerts",
        params: idParamsSchema,
        response: { 200: outlookSchema },
      },
    },
    async ({ user, params }) => presentOutlook(db, await findField(db, user.id, params.id), user),
  );
};
