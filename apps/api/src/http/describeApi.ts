import swagger from '@fastify/swagger';
import { errorSchema } from '@potato/core';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

const ERROR_REPLIES = {
  '4xx': errorSchema.describe('The request was refused'),
  '5xx': errorSchema.describe('The server could not do it; see Retry-After'),
};

/** An empty query parameter counts as left out. */
const allowEmptyQueries = (_key: string, node: { in?: unknown } | null) =>
  node?.in === 'query' ? { ...node, allowEmptyValue: true } : node;

/** Publishes the routes that are registered after this, with who may call them and how they fail. */
export async function describeApi(server: FastifyInstance): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Potato Diagnosis', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform(document) {
      const { schema = {}, route, url } = document;
      return jsonSchemaTransform({
        ...document,
        schema: {
          ...schema,
          tags: url.split('/').slice(1, 2),
          security: route.config?.access === 'public' ? [] : [{ session: [] }],
          response: { ...(schema.response as object), ...ERROR_REPLIES },
        },
      });
    },
  });
  server.get('/openapi.json', { schema: { hide: true } }, async () =>
    JSON.parse(JSON.stringify(server.swagger(), allowEmptyQueries)),
  );
}
