import { analysisSchema, pageOf } from '@potato/core';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { deleteAnalysis, getCase, listCases } from '../../analyses/analysis.store.ts';
import { awaitSettled } from '../../analyses/awaitSettled.ts';
import { presentAnalysis } from '../../analyses/presentAnalysis.ts';
import { pageQuerySchema, toPage } from '../../db/paging.ts';
import { analyses } from '../../db/tables/analyses.table.ts';
import { PHOTO_REPLY, photoQuerySchema, photoReply } from '../../http/photoReply.ts';
import { flagSchema, idParamsSchema, noContentSchema, type Routes } from '../../http/route.ts';

const LONG_POLL_MS = 10_000;

export const analysisRoutes: Routes = async (api, { context }) => {
  const { db, diagnoser } = context;

  api.get(
    '/analyses',
    {
      schema: {
        summary: "The user's analyses, newest first",
        querystring: pageQuerySchema.extend({ fieldId: z.guid().optional() }),
        response: { 200: pageOf(analysisSchema) },
      },
    },
    async ({ user, query }) => {
      const inField = query.fieldId ? eq(analyses.fieldId, query.fieldId) : undefined;
      const cases = await listCases(db, user.id, query, inField);
      return toPage(cases, query, (stored) => presentAnalysis(diagnoser, stored, user));
    },
  );

  api.get(
    '/analyses/:id',
    {
      schema: {
        summary: 'One analysis; with wait, held for up to ten seconds until it has an outcome',
        params: idParamsSchema,
        querystring: z.object({ wait: flagSchema.optional() }),
        response: { 200: analysisSchema },
      },
    },
    async ({ user, params, query }) => {
      const stored = await awaitSettled(context, user.id, params.id, query.wait ? LONG_POLL_MS : 0);
      return presentAnalysis(diagnoser, stored, user);
    },
  );

  api.delete(
    '/analyses/:id',
    {
      schema: {
        summary: 'Delete an analysis with its photo and chat; no quota comes back',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, params }, reply) => {
      await deleteAnalysis(context, user.id, params.id);
      return reply.status(204).send();
    },
  );

  api.get(
    '/analyses/:id/photo',
    {
      schema: {
        summary: 'The photo, or its thumbnail',
        params: idParamsSchema,
        querystring: photoQuerySchema,
        response: PHOTO_REPLY,
      },
    },
    async ({ user, params, query }, reply) => {
      const { analysis } = await getCase(db, user.id, params.id);
      return photoReply(reply, context.photos, { userId: user.id, analysisId: analysis.id }, query);
    },
  );
};
