import type {FastifyInstance} from 'fastify';
import type {Context} from '../context';
import {countUse} from '../rateLimits';
import {signInRequired} from '../Refusal';
import {readToken} from './tokens';

declare module 'fastify' {
  interface FastifyRequest {
    userId: string;
  }
}

/**
 * Guards every route of `scope`, before any body is read. The login is looked
 * up each time, so that sign-out and deletion end a token at once.
 */
export function requireLogin(scope: FastifyInstance, context: Context): void {
  scope.decorateRequest('userId', '');
  scope.addHook('onRequest', async request => {
    const bearer = request.headers.authorization?.match(/^Bearer (\S+)$/i);
    const claims = bearer && (await readToken(context, 'access', bearer[1]));
    if (!claims) {
      throw signInRequired();
    }
    const login = await context.store
      .selectFrom('logins')
      .select('user_id')
      .where('id', '=', claims.sid)
      .executeTakeFirstOrThrow(signInRequired);
    await countUse(context, 'requestsPerAccount', login.user_id);
    request.userId = login.user_id;
  });
}
