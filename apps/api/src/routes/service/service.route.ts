import { catalogueEntrySchema, pageOf, serviceSchema } from '@potato/core';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Routes } from '../../http/route.ts';
import { isWeatherConnected } from '../../settings.ts';

export const serviceRoutes: Routes = async (api, { context }) => {
  api.get(
    '/health',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Answers 200 while a photo can be diagnosed',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await context.db.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  );

  api.get(
    '/service',
    {
      config: { access: 'public' },
      schema: { summary: 'What this server is connected to', response: { 200: serviceSchema } },
    },
    async () => ({
      weatherConnected: isWeatherConnected(context.settings),
      billing: context.receiptChecker?.kind ?? ('none' as const),
    }),
  );

  api.get(
    '/catalogue',
    {
      schema: {
        summary: "Every label, named in the user's language",
        response: { 200: pageOf(catalogueEntrySchema) },
      },
    },
    async ({ user }) => ({ items: context.diagnoser.catalogue(user.locale), nextCursor: null }),
  );
};
