import {
  analysisSchema,
  answerSchema,
  damageRecordSchema,
  ratingInputSchema,
  ratingSchema,
} from '@potato/core';
import { getDiagnosedCase } from '../../analyses/analysis.store.ts';
import { presentAnalysis } from '../../analyses/presentAnalysis.ts';
import { refineCase } from '../../analyses/revision.store.ts';
import { countUse } from '../../auth/rateLimit.store.ts';
import { idParamsSchema, type Routes } from '../../http/route.ts';
import { presentRating, rateAnalysis } from '../../ratings/rating.store.ts';

/** What a grower does with an analysis that has findings. */
export const findingRoutes: Routes = async (api, { context: { db, diagnoser } }) => {
  api.post(
    '/analyses/:id/answers',
    {
      schema: {
        summary: "Answer one of the result's questions; this uses no conversation",
        params: idParamsSchema,
        body: answerSchema,
        response: { 200: analysisSchema },
      },
    },
    async ({ user, params, body }) => {
      await countUse(db, 'refinements', user.id);
      const refined = await refineCase(db, user.id, params.id, {
        think: async ({ evidence }) => diagnoser.answer(evidence, body),
      });
      return presentAnalysis(diagnoser, refined, user);
    },
  );

  api.get(
    '/analyses/:id/record',
    {
      schema: {
        summary: 'A damage record to share with an agronomist or insurer',
        params: idParamsSchema,
        response: { 200: damageRecordSchema },
      },
    },
    async ({ user, params }) => {
      const { evidence, verdict, field } = await getDiagnosedCase(db, user.id, params.id);
      const details = {
        fieldName: field?.name ?? null,
        regionLabel: field?.regionLabel ?? null,
        variety: field?.variety ?? null,
      };
      return diagnoser.damageRecord(evidence, verdict, details, user);
    },
  );

  api.post(
    '/analyses/:id/rating',
    {
      schema: {
        summary: 'Rate the latest revision, in place of any earlier rating',
        params: idParamsSchema,
        body: ratingInputSchema,
        response: { 200: ratingSchema },
      },
    },
    async ({ user, params, body }) => {
      const { analysis } = await getDiagnosedCase(db, user.id, params.id);
      return presentRating(await rateAnalysis(db, analysis, body));
    },
  );
};
