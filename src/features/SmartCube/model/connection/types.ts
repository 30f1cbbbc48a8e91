import type {Cube, Move} from '../../../../entities/Cube/model';
import type {ClockReading} from '../clockFit';
import type {Mac} from '../protocols/mac';

export interface CubeTurn extends ClockReading {
  move: Move;
  /**
   * When it was made, on the clock of `performance.now()`. For a recovered turn
   * with no time of its own, the latest that it can have been.
   */
  atMs: number;
  /** When the cube was last known not to have made it yet. */
  notBeforeMs: number;
}

export type CubeEvent =
  | {type: 'turn'; turn: CubeTurn; before: Cube; cube: Cube}
  /** The cube has made turns that will never be known. */
  | {type: 'gap'; cube: Cube; atMs: number}
  | {type: 'disconnected'};

/** What it takes to reach a cube again. */
export interface KnownCube {
  id: string;
  name: string;
  /** The addresses to try; once paired, the one that worked. */
  macs: Mac[];
  /** What the cube believes its state to be when it is really solved. */
  solvedAs: Cube;
}

export type AccessProblem = 'off' | 'denied' | 'blocked' | 'unsupported';

export type LinkProblem =
  'unreachable' | 'unknownModel' | 'needsMac' | 'smallPackets' | 'silent';

export type CubeProblem =
  AccessProblem | LinkProblem | 'locationOff' | 'scanFailed';
