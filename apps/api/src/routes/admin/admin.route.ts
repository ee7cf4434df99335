import { labelAccuracySchema, pageOf, ratedAnalysisSchema } from '@potato/core';
import { summariseFinding } from '../../analyses/presentAnalysis.ts';
import { pageQuerySchema, toPage } from '../../db/paging.ts';
import { PHOTO_REPLY, photoQuerySchema, photoReply } from '../../http/photoReply.ts';
import { flagSchema, idParamsSchema, type Routes } from '../../http/route.ts';
import {
  countRatingsByLabel,
  getRatedPhoto,
  listRatings,
  presentRating,
} from '../../ratings/rating.store.ts';

const config = { access: 'operator' } as const;

export const adminRoutes: Routes = async (api, { context: { db, diagnoser, photos } }) => {
  api.get(
    '/admin/ratings',
    {
      config,
      schema: {
        summary: 'Rated analyses, the latest rating first',
        querystring: pageQuerySchema.extend({ incorrect: flagSchema.optional() }),
        response: { 200: pageOf(ratedAnalysisSchema) },
      },
    },
    async ({ user, query }) =>
      toPage(await listRatings(db, query), query, ({ rating, scope, verdict }) => ({
        ...presentRating(rating),
        photoUri: `/admin/ratings/${rating.analysisId}/photo`,
        scope,
        findings: verdict.findings.map((each) => summariseFinding(diagnoser, each, user.locale)),
      })),
  );

  api.get(
    '/admin/ratings/:id/photo',
    {
      config,
      schema: {
        summary: 'The photo of a rated analysis',
        params: idParamsSchema,
        querystring: photoQuerySchema,
        response: PHOTO_REPLY,
      },
    },
    async ({ params, query }, reply) =>
      photoReply(reply, photos, await getRatedPhoto(db, params.id), query),
  );

  api.get(
    '/admin/accuracy',
    {
      config,
      schema: {
        summary: 'For each label, how often it was rated, and rated correct',
        response: { 200: pageOf(labelAccuracySchema) },
      },
    },
    async ({ user }) => ({
      items: (await countRatingsByLabel(db)).map((counts) => ({
        ...counts,
        name: diagnoser.nameOf(counts.label, user.locale),
      })),
      nextCursor: null,
    }),
  );
};
