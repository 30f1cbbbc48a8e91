import {Readable} from 'node:stream';
import type {FastifyInstance} from 'fastify';
import {receiptRequestSchema} from '../../src/entities/Account/model';
import type {Context} from '../context';
import {countUse} from '../rateLimits';
import {Refusal, signInRequired} from '../Refusal';
import {exportAccount} from './exportAccount';
import {USER_COLUMNS} from './userColumns';

export function addAccountRoutes(api: FastifyInstance, context: Context): void {
  const {store, verifyReceipt} = context;

  api.post('/account/export', async ({userId}, reply) => {
    await countUse(context, 'exportsPerAccount', userId);
    return reply
      .type('application/json; charset=utf-8')
      .send(Readable.from(exportAccount(context, userId), {objectMode: false}));
  });

  api.post('/account/receipt', async ({userId, body}) => {
    const {receipt} = receiptRequestSchema.parse(body);
    if (!verifyReceipt) {
      throw new Refusal('noVerifier', 'This server cannot check receipts.');
    }
    if (!(await verifyReceipt(receipt, userId))) {
      throw new Refusal('badReceipt', 'The store does not know this receipt.');
    }
    return store
      .updateTable('users')
      .set({is_premium: true})
      .where('id', '=', userId)
      .returning(USER_COLUMNS)
      .executeTakeFirstOrThrow(signInRequired);
  });

  // The account's records and logins go with it, by cascade.
  api.delete('/account', async ({userId}, reply) => {
    await store.deleteFrom('users').where('id', '=', userId).execute();
    return reply.status(204).send();
  });
}
