import {startRealServer, startServerProcess} from '../../test/sync/realServer';
import {solveChanges} from '../../test/sync/samples';
import {clientOf, logIn} from '../../test/sync/testServer';

const WRITERS = 6;
const PUSHES_EACH = 25;

let server;
let processes;

beforeAll(async () => {
  server = await startRealServer();
  processes = await Promise.all(
    [1, 2].map(() => startServerProcess(server.settings)),
  );
});
afterAll(async () => {
  await Promise.all(processes.map(each => each.stop()));
  await server.stop();
});

it('skips no change while two processes take writes at once', async () => {
  const {login} = await logIn({...server, http: processes[0].http});
  const sends = processes.map(each => clientOf(each, login.accessToken));
  const written: string[] = [];
  let isWriting = true;

  // Large pushes commit slowly, so small ones that began later could overtake.
  async function write(_, writer: number) {
    for (let round = 0; round < PUSHES_EACH; round++) {
      const changes = solveChanges((writer + round) % 5 === 0 ? 200 : 1);
      const {status} = await sends[writer % 2]('POST /sync', {changes});
      expect(status).toBe(200);
      written.push(...changes.map(({record}) => record.id));
    }
  }

  async function follow(send) {
    const seen: string[] = [];
    for (let cursor = 0, isDone = false; !isDone;) {
      const wasWriting = isWriting;
      const {data} = await send(`GET /sync?since=${cursor}`);
      seen.push(...data.changes.map(({record}) => record.id));
      cursor = data.cursor;
      isDone = !wasWriting && !data.hasMore;
      if (data.changes.length === 0) {
        // Stays below the account's request limit.
        await new Promise(resolve => setTimeout(resolve, 50));
      }
    }
    return seen;
  }

  const followers = Promise.all(sends.map(follow));
  await Promise.all(Array.from({length: WRITERS}, write)).finally(() => {
    isWriting = false;
  });
  for (const seen of await followers) {
    expect(seen.sort()).toEqual(written.sort());
  }
});
