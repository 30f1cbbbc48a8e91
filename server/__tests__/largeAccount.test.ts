import {startRealServer} from '../../test/sync/realServer';
import {solveChanges} from '../../test/sync/samples';
import {logIn} from '../../test/sync/testServer';

const SOLVES = 5000;

it.each([
  ['has no statistics', 'select 1'],
  ['has statistics from before it', 'analyze records'],
])(
  'reads each row of a new account about once when PostgreSQL %s',
  async (_, prepare) => {
    const server = await startRealServer();
    /** A connection reports its counts when it ends. */
    async function rowsRead() {
      await server.dropConnections();
      const [{rows}] = await server.sql<{rows: number}>(`
      select (seq_tup_read + idx_tup_fetch)::int as rows
      from pg_stat_user_tables where relname = 'records'`);
      return rows;
    }

    try {
      await server.sql('alter table records set (autovacuum_enabled = false)');
      await (await logIn(server)).pushAll(solveChanges(3000));
      await server.sql(prepare);
      const before = await rowsRead();

      const user = await logIn(server);
      await user.pushAll(solveChanges(SOLVES));
      await user.pullAll();
      await user.send('POST /account/export', {});
      // Once for the pull, and once each for the export's live and deleted rows.
      expect(((await rowsRead()) - before) / SOLVES).toBeCloseTo(3, 1);
    } finally {
      await server.stop();
    }
  },
);
