import {SOLVED_CUBE, type Cube} from '../../../../entities/Cube/model';
import {createEmitter, type Unsubscribe} from '../../../../shared/lib';
import {findAccessProblem, type RadioServices} from './access';
import {shakeHands, type Greeted} from './handshake';
import {followCube, type LiveCube} from './liveCube';
import type {CubeEvent, CubeProblem, KnownCube} from './types';

const RETRY_MS = 2000;
/** These pass by themselves. Retrying the rest would prompt the user again. */
const PASSING: readonly (CubeProblem | null)[] = [
  null,
  'off',
  'unreachable',
  'silent',
];

export interface CubeStatus {
  /** The cube in use, or being reached. */
  device: KnownCube | null;
  phase: 'idle' | 'connecting' | 'connected';
  /** Why the last try failed. It stays while the app retries by itself. */
  problem: CubeProblem | null;
  /** Null unless connected. */
  cube: Cube | null;
  battery: number | null;
}

export interface CubeConnection {
  getStatus(): CubeStatus;
  subscribe(listener: () => void): Unsubscribe;
  onEvent(listener: (event: CubeEvent) => void): Unsubscribe;
  /** Gives what to keep for the next launch. */
  onPaired(listener: (device: KnownCube | null) => void): Unsubscribe;
  /** Names the cube of an earlier launch. Only the first word on it counts. */
  restore(device: KnownCube): void;
  connect(device: KnownCube): void;
  /** Until released, reconnects to the last cube whenever it is not connected. */
  keepConnected(): Unsubscribe;
  markSolved(): void;
  forget(): void;
  close(): void;
}

/** One try at a cube. Whatever it does after it is replaced is ignored. */
interface Attempt {
  link: AbortController;
  live?: LiveCube;
}

const DISCONNECTED = {phase: 'idle', cube: null, battery: null} as const;

export function createConnection(services: RadioServices): CubeConnection {
  const changes = createEmitter();
  const events = createEmitter<CubeEvent>();
  const pairings = createEmitter<KnownCube | null>();
  let status: CubeStatus = {...DISCONNECTED, device: null, problem: null};
  let paired: KnownCube | null | undefined;
  let current: Attempt | null = null;
  let keepers = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function update(change: Partial<CubeStatus>): void {
    status = {...status, ...change};
    changes.emit();
  }

  function setPaired(
    device: KnownCube | null,
    change: Partial<CubeStatus> = {},
  ): void {
    paired = device;
    pairings.emit(device);
    update({device, ...change});
  }

  function hangUp(problem: CubeProblem | null): void {
    const {link, live} = current ?? {};
    current = null;
    clearTimeout(retry);
    live?.stop();
    link?.abort();
    update({...DISCONNECTED, problem});
    if (live) {
      events.emit({type: 'disconnected'});
    }
  }

  function reconnect(): void {
    if (
      keepers > 0 &&
      !current &&
      status.device &&
      PASSING.includes(status.problem)
    ) {
      dial(status.device);
    }
  }

  function fail(attempt: Attempt, problem: CubeProblem | null): void {
    if (problem && attempt === current) {
      // An address that has worked before is not the reason for a silence.
      hangUp(
        problem === 'needsMac' && status.device === paired ? 'silent' : problem,
      );
      retry = setTimeout(reconnect, RETRY_MS);
    }
  }

  function goLive(attempt: Attempt, device: KnownCube, greeted: Greeted): void {
    // A cube that says that it is solved has been reset by some other app.
    const solvedAs =
      greeted.state === SOLVED_CUBE ? SOLVED_CUBE : device.solvedAs;
    attempt.live = followCube(greeted, solvedAs, {
      onEvent(event) {
        events.emit(event);
        update({cube: attempt.live?.cube() ?? null});
      },
      onBattery: battery => update({battery}),
      onGoodbye: () => fail(attempt, 'unreachable'),
    });
    setPaired(
      {...device, macs: [greeted.mac], solvedAs},
      {phase: 'connected', problem: null, cube: attempt.live.cube()},
    );
  }

  async function reach(
    attempt: Attempt,
    device: KnownCube,
  ): Promise<CubeProblem | null> {
    const problem = await findAccessProblem(services);
    if (problem || attempt !== current) {
      return problem;
    }
    const link = await services.bluetooth.connect(device.id, {
      signal: attempt.link.signal,
      onDrop: () => fail(attempt, 'unreachable'),
    });
    return shakeHands(link, device, greeted => {
      if (attempt === current) {
        goLive(attempt, device, greeted);
      }
    });
  }

  function dial(device: KnownCube): void {
    const attempt: Attempt = {link: new AbortController()};
    current = attempt;
    update({device, phase: 'connecting'});
    reach(attempt, device).then(
      problem => fail(attempt, problem),
      () => fail(attempt, 'unreachable'),
    );
  }

  return {
    getStatus: () => status,
    subscribe: changes.on,
    onEvent: events.on,
    onPaired: pairings.on,
    restore(device) {
      if (paired === undefined && !status.device) {
        paired = device;
        update({device});
        reconnect();
      }
    },
    connect(device) {
      hangUp(null);
      const solvedAs =
        paired?.id === device.id ? paired.solvedAs : device.solvedAs;
      dial(device === paired ? device : {...device, solvedAs});
    },
    keepConnected() {
      keepers++;
      // The cube may have been turned while the app was suspended.
      current?.live?.checkState();
      reconnect();
      return () => {
        keepers--;
      };
    },
    markSolved() {
      if (current?.live && paired) {
        setPaired(
          {...paired, solvedAs: current.live.markSolved()},
          {cube: SOLVED_CUBE},
        );
      }
    },
    forget() {
      hangUp(null);
      // Giving up on a new cube goes back to the one that was paired.
      setPaired(status.device?.id === paired?.id ? null : (paired ?? null));
      reconnect();
    },
    close: () => hangUp(null),
  };
}
