import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { sha256 } from '../sha256.ts';

/** A group of routes. Each needs a signed-in user unless its `config.access` says otherwise. */
export type Routes = FastifyPluginAsyncZod<{ context: Context }>;

export const idParamsSchema = z.object({ id: z.guid() });

export const noContentSchema = z.undefined().describe('Done');

export const flagSchema = z.enum(['true', 'false']).transform((flag) => flag === 'true');

export const retryHeadersSchema = z.looseObject({
  'idempotency-key': z.string().max(200).optional(),
});

/** A retry is the same key with the same content: a key used again by mistake loses nothing. */
export function retryKeyOf(
  headers: z.infer<typeof retryHeadersSchema>,
  content: string | Buffer,
): string | undefined {
  const key = headers['idempotency-key'];
  return key ? sha256(key, content) : undefined;
}
