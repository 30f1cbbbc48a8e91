import {createFakeServer} from './fakeServer';
import {startRealServer} from './realServer';
import {START, YEAR} from './samples';
import type {TestServer} from './testServer';

interface World {
  server: TestServer;
  /** The server's clock. It moves only when a test moves it. */
  time: number;
}

/** Runs the same tests on the fake server and on the real one. */
export function onEachServer(define: (world: World) => void) {
  describe.each([
    ['the fake server', createFakeServer],
    ['the real server', startRealServer],
  ])('%s', (_name, start) => {
    const world = {time: START + YEAR} as World;
    beforeAll(async () => {
      world.server = await start({now: () => world.time});
    });
    afterAll(() => world.server.stop());
    define(world);
  });
}
