import type { FastifyInstance } from 'fastify';
import { Refusal } from '../errors.ts';

/** PostgreSQL stores neither NUL nor half a surrogate pair, and no one means to type them. */
const storable = (value: unknown): unknown =>
  typeof value === 'string' ? value.replace(/[\0\p{Surrogate}]/gu, '') : value;

function parseJson(body: Buffer): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(body), (_key, value) => storable(value));
  } catch {
    throw new Refusal('invalid_input', 'The body is not valid JSON.');
  }
}

/** Every body but an upload is read as JSON, whatever type it claims, and an empty one as none. */
export function parseInput(server: FastifyInstance): void {
  server.removeAllContentTypeParsers();
  server.addContentTypeParser(
    '*',
    { parseAs: 'buffer' },
    async (_request: unknown, body: Buffer) => (body.length > 0 ? parseJson(body) : undefined),
  );
  server.addHook('preValidation', async (request) => {
    const entries = Object.entries(request.query ?? {}).filter(([, value]) => value !== '');
    request.query = Object.fromEntries(entries.map(([name, value]) => [name, storable(value)]));
  });
}
