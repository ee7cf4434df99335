import multipart from '@fastify/multipart';
import { analysisSchema } from '@potato/core';
import { acceptUpload } from '../../analyses/acceptUpload.ts';
import { awaitSettled } from '../../analyses/awaitSettled.ts';
import { photoTime } from '../../analyses/photoTime.ts';
import { presentAnalysis } from '../../analyses/presentAnalysis.ts';
import { retryHeadersSchema, retryKeyOf, type Routes } from '../../http/route.ts';
import { admitUploads, MULTIPART_LIMITS, readUpload, uploadSchema } from './readUpload.ts';

const PATIENCE_MS = 2000;

export const uploadRoutes: Routes = async (api, { context }) => {
  await api.register(multipart, { limits: MULTIPART_LIMITS });

  api.post(
    '/analyses',
    {
      onRequest: admitUploads(),
      preValidation: readUpload,
      schema: {
        summary: 'Diagnose a photo; the analysis is still pending if that takes over two seconds',
        consumes: ['multipart/form-data'],
        headers: retryHeadersSchema,
        body: uploadSchema,
        response: { 200: analysisSchema },
      },
    },
    async ({ user, headers, body }) => {
      const retryKey = retryKeyOf(headers, body.photo);
      const upload = {
        ...body,
        ...photoTime(body.takenAt),
        fieldId: body.fieldId || null,
        retryKey,
      };
      const id = await acceptUpload(context, user.id, upload);
      const stored = await awaitSettled(context, user.id, id, PATIENCE_MS);
      return presentAnalysis(context.diagnoser, stored, user);
    },
  );
};
