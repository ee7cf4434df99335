import type { FastifyInstance, FastifyRequest } from 'fastify';
import { isIP } from 'node:net';
import { findSessionUser } from '../auth/session.store.ts';
import type { Database } from '../db/database.ts';
import type { UserRow } from '../db/tables/users.table.ts';
import { Refusal } from '../errors.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: 'public' | 'operator';
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    user: UserRow;
  }
}

export const bearerToken = ({ headers }: FastifyRequest): string =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';

/** Runs before the body is read, and closes every route that does not say it is public. */
export function guardAccess(api: FastifyInstance, db: Database): void {
  api.decorateRequest('user');
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const { access } = request.routeOptions.config;
    if (access === 'public') return;
    const token = bearerToken(request);
    const user = token && (await findSessionUser(db, token));
    if (!user) {
      reply.header('www-authenticate', 'Bearer');
      throw new Refusal('unauthorized', 'Sign in, and send the token as a bearer token.');
    }
    if (access === 'operator' && user.role !== 'operator') {
      throw new Refusal('forbidden', 'This is for operators only.');
    }
    request.user = user;
  });
}

/** A web page could point its own name at this machine, and read the codes that the trial shows. */
export async function refuseForeignHost({ hostname }: FastifyRequest): Promise<void> {
  if (hostname === 'localhost' || isIP(hostname.replace(/^\[|\]$/g, ''))) return;
  throw new Refusal('forbidden', 'The trial answers only at 127.0.0.1 or localhost.');
}
