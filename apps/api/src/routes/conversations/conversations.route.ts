import { conversationSchema, exchangeSchema, messageInputSchema } from '@potato/core';
import { presentAnalysis } from '../../analyses/presentAnalysis.ts';
import { openThread, readThread, sendMessage } from '../../conversations/converse.ts';
import { presentConversation, presentMessage } from '../../conversations/presentConversation.ts';
import { idParamsSchema, retryHeadersSchema, retryKeyOf, type Routes } from '../../http/route.ts';

export const conversationRoutes: Routes = async (api, { context }) => {
  const { diagnoser } = context;

  api.post(
    '/analyses/:id/conversations',
    {
      schema: {
        summary: "Open the analysis's conversation, new or existing",
        params: idParamsSchema,
        response: { 200: conversationSchema },
      },
    },
    async ({ user, params }) =>
      presentConversation(diagnoser, await openThread(context, user, params.id), user),
  );

  api.get(
    '/conversations/:id',
    {
      schema: {
        summary: 'A conversation with its messages',
        params: idParamsSchema,
        response: { 200: conversationSchema },
      },
    },
    async ({ user, params }) =>
      presentConversation(diagnoser, await readThread(context, user, params.id), user),
  );

  api.post(
    '/conversations/:id/messages',
    {
      schema: {
        summary: 'Send a message; the reply may revise the diagnosis',
        params: idParamsSchema,
        headers: retryHeadersSchema,
        body: messageInputSchema,
        response: { 200: exchangeSchema },
      },
    },
    async ({ user, params, headers, body }) => {
      const retryKey = retryKeyOf(headers, JSON.stringify(body));
      const thread = await sendMessage(context, user, params.id, body, retryKey);
      return {
        reply: presentMessage(thread.reply),
        analysis: presentAnalysis(diagnoser, thread.about, user),
        conversation: presentConversation(diagnoser, thread, user),
      };
    },
  );
};
