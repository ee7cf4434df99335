import { pageOf, placeSchema } from '@potato/core';
import { z } from 'zod';
import { searchPlaces } from '../../geo/searchPlaces.ts';
import type { Routes } from '../../http/route.ts';

export const geoRoutes: Routes = async (api) => {
  // Unpacks the gazetteer once the server is up, so that neither the start nor the first search waits.
  api.addHook('onListen', async () => void (await searchPlaces('Agra, India', 'en')));

  api.get(
    '/geo/search',
    {
      schema: {
        summary: 'Towns and states by name, from GeoNames',
        querystring: z.object({ q: z.string().max(200).default('') }),
        response: { 200: pageOf(placeSchema) },
      },
    },
    async ({ user, query }) => ({
      items: await searchPlaces(query.q, user.locale),
      nextCursor: null,
    }),
  );
};
