import { userPatchSchema, userSchema } from '@potato/core';
import { noContentSchema, type Routes } from '../../http/route.ts';
import { eraseUser, presentUser, updateUser } from '../../users/user.store.ts';

export const meRoutes: Routes = async (api, { context }) => {
  api.get(
    '/me',
    { schema: { summary: 'The signed-in user', response: { 200: userSchema } } },
    async ({ user }) => presentUser(user),
  );

  api.patch(
    '/me',
    {
      schema: {
        summary: 'Change language, units or notifications',
        body: userPatchSchema,
        response: { 200: userSchema },
      },
    },
    async ({ user, body }) => presentUser(await updateUser(context.db, user, body)),
  );

  api.delete(
    '/me',
    {
      schema: {
        summary: 'Erase the account, with its records and photos',
        response: { 204: noContentSchema },
      },
    },
    async ({ user }, reply) => {
      await eraseUser(context, user);
      return reply.status(204).send();
    },
  );
};
