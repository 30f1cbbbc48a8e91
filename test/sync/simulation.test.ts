import {readSettings} from '../../src/entities/Settings/model';
import {countBacklog} from '../../src/features/Sync/model';
import {createFakeServer} from './fakeServer';
import {startRealServer} from './realServer';
import {simulate} from './simulate';

async function expectNothingLost({phones, ledger, faults}) {
  expect(Math.min(...Object.values<number>(faults))).toBeGreaterThan(0);
  const rows = await phones[0].rows();
  for (const phone of phones) {
    expect(await phone.rows()).toEqual(rows);
    expect(await countBacklog(phone.database)).toEqual({
      pending: 0,
      refused: 0,
    });
  }
  expect(rows.filter(({record}) => record.deletedAt !== null)).toEqual([]);

  const solves = await phones[0].solves();
  const sessionIds = (await phones[0].sessions()).map(({id}) => id);
  for (const solve of solves) {
    expect(sessionIds).toContain(solve.sessionId);
    expect(ledger.overwritten).not.toContain(solve.comment);
  }
  const vanished = [...ledger.latest.keys()].filter(
    id => !ledger.everDeleted.has(id) && !solves.some(solve => solve.id === id),
  );
  expect(vanished).toEqual([]);
}

async function expectLastWritesWon({phones: [phone], ledger}) {
  const comments = (await phone.solves()).map(({id, comment}) => [id, comment]);
  expect(Object.fromEntries(comments)).toEqual(
    Object.fromEntries(ledger.latest),
  );
  expect((await readSettings(phone.database)).holdMs).toBe(ledger.holdMs);
}

const seeds = count => Array.from({length: count}, (_, at) => at + 1);

describe.each([
  ['the fake server', createFakeServer, Number(process.env.SYNC_SEEDS ?? 10)],
  ['the real server', startRealServer, 1],
])('three phones and %s', (_name, startServer, count) => {
  it.each(seeds(count))('agree on the last write, seed %i', async seed => {
    const outcome = await simulate(startServer, seed, false);
    await expectNothingLost(outcome);
    await expectLastWritesWon(outcome);
  });

  it.each(seeds(count))('lose nothing while clocks jump, seed %i', async seed =>
    expectNothingLost(await simulate(startServer, seed, true)),
  );
});
