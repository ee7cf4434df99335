import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { existsSync } from 'node:fs';
import type { Context } from '../context.ts';
import { WEB_APP_FOLDER } from '../paths.ts';
import { ROUTES } from '../routes/routes.ts';
import { describeApi } from './describeApi.ts';
import { guardAccess, refuseForeignHost } from './guardAccess.ts';
import { handleError, handleUnknownRoute } from './handleError.ts';
import { parseInput } from './parseInput.ts';

const MAX_JSON_BYTES = 128 * 1024;
/** Enough for the largest photo on a poor rural connection. */
const REQUEST_TIMEOUT_MS = 300_000;
/** The web app holds a picked photo as a blob or data address. */
const PHOTO_SOURCES = ["'self'", 'data:', 'blob:'];

export async function buildServer(context: Context): Promise<FastifyInstance> {
  const { settings, stopping } = context;
  const server = Fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUST_PROXY ?? false,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: handleError,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);
  parseInput(server);

  if (context.trial) server.addHook('onRequest', refuseForeignHost);
  server.addHook('onSend', async (_request, reply) => {
    if (stopping.aborted) reply.header('connection', 'close');
  });
  // The route's pattern stands for the URL, which may hold what a grower searched for.
  server.addHook('onResponse', async ({ log, method, routeOptions }, reply) => {
    const ms = Math.round(reply.elapsedTime);
    log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'Answered');
  });

  await server.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: PHOTO_SOURCES,
        connectSrc: PHOTO_SOURCES,
        workerSrc: ["'self'", 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
  });
  if (settings.CORS_ORIGINS) {
    await server.register(cors, {
      origin: settings.CORS_ORIGINS,
      methods: ['GET', 'POST', 'PATCH', 'DELETE'],
      exposedHeaders: ['retry-after'],
    });
  }
  // An unknown route is turned down before its body is read.
  server.addHook('onRequest', async (request, reply) => {
    if (request.is404) handleUnknownRoute(request, reply);
  });
  await describeApi(server);
  await server.register(async (api) => {
    guardAccess(api, context.db);
    for (const routes of ROUTES) await api.register(routes, { context });
  });
  if (existsSync(WEB_APP_FOLDER)) await server.register(staticFiles, { root: WEB_APP_FOLDER });
  else context.log.warn('The web app has not been built, so only the API is served');
  return server;
}
