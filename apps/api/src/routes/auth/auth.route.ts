import { codeRequestSchema, codeSentSchema, sessionSchema, verificationSchema } from '@potato/core';
import { closeSession } from '../../auth/session.store.ts';
import { issueCode, signIn } from '../../auth/signIn.ts';
import { bearerToken } from '../../http/guardAccess.ts';
import { noContentSchema, type Routes } from '../../http/route.ts';

export const authRoutes: Routes = async (api, { context }) => {
  api.post(
    '/auth/request-code',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Mail a six-digit sign-in code',
        body: codeRequestSchema,
        response: { 200: codeSentSchema },
      },
    },
    async ({ body, ip }) => {
      const code = await issueCode(context, { ...body, ip });
      return context.trial ? { trialCode: code } : {};
    },
  );

  api.post(
    '/auth/verify',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Trade the code for a token; a new address becomes an account',
        body: verificationSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body, ip }) => signIn(context, { ...body, ip }, body.code),
  );

  api.post(
    '/auth/sign-out',
    { schema: { summary: "End this token's session", response: { 204: noContentSchema } } },
    async (request, reply) => {
      await closeSession(context.db, bearerToken(request));
      return reply.status(204).send();
    },
  );
};
