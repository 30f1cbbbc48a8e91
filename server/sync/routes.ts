import type {FastifyInstance} from 'fastify';
import {
  pullRequestSchema,
  pushRequestSchema,
  SYNC_LIMITS,
  type PullReply,
} from '../../src/features/Sync/model';
import type {Context} from '../context';
import {readPage} from './readPage';
import {storePush} from './storePush';

export function addSyncRoutes(api: FastifyInstance, context: Context): void {
  api.get('/sync', async ({userId, query}): Promise<PullReply> => {
    const {since} = pullRequestSchema.parse(query);
    const page = await readPage(context.store, userId, since);
    return {...page, serverTime: context.now()};
  });

  api.post('/sync', {bodyLimit: SYNC_LIMITS.bodyBytes}, ({userId, body}) =>
    storePush(context, userId, pushRequestSchema.parse(body)),
  );
}
