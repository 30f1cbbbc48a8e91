import cors from '@fastify/cors';
import fastify, {
  type FastifyInstance,
  type FastifyServerOptions,
} from 'fastify';
import {sql} from 'kysely';
import {addAccountRoutes} from './account/routes';
import {answerFailure} from './answerFailure';
import {requireLogin} from './auth/requireLogin';
import {addAuthRoutes} from './auth/routes';
import type {Context} from './context';
import {addSyncRoutes} from './sync/routes';

const BODY_LIMIT_BYTES = 128 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

export function buildApi(
  context: Context,
  options: Pick<FastifyServerOptions, 'logger' | 'trustProxy'>,
): FastifyInstance {
  const api = fastify({
    ...options,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });
  // Any origin is safe here: requests carry a bearer token, never a cookie.
  api.register(cors, {
    methods: ['GET', 'POST', 'DELETE'],
    exposedHeaders: ['retry-after'],
  });
  api.setErrorHandler(answerFailure);
  api.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  api.get('/health', async () => {
    await sql`select 1`.execute(context.store);
    return {status: 'ok'};
  });
  addAuthRoutes(api, context);
  api.register(async signedIn => {
    requireLogin(signedIn, context);
    addSyncRoutes(signedIn, context);
    addAccountRoutes(signedIn, context);
  });
  return api;
}
