import type {Cube, Move} from '../../../../entities/Cube/model';
import type {Advertisement, Channel} from '../../../../shared/services';
import type {Mac} from './mac';

export interface Packet {
  channel: Channel;
  bytes: Uint8Array;
  /** On the clock of `performance.now()`. */
  arrivalMs: number;
  /** The app read it, so its arrival says nothing of when a turn was made. */
  wasRead?: boolean;
}

/** A write, or a read when it has no bytes. */
export interface Request {
  channel: Channel;
  bytes?: Uint8Array;
}

export interface TurnReport {
  type: 'turn';
  move: Move;
  /** On the cube's own clock, if it has one and gave this turn a time. */
  cubeMs: number | null;
  /** Null for a turn that was recovered from a later packet. */
  arrivalMs: number | null;
}

export type Report =
  | TurnReport
  /** Always a legal state, and never older than a turn already reported. */
  | {type: 'state'; cube: Cube}
  | {type: 'battery'; percent: number}
  /** Some turns are missing but may yet come. Ask for the state again at rest. */
  | {type: 'unsettled'}
  /** Some turns are gone for good. */
  | {type: 'lost'}
  | {type: 'request'; request: Request}
  /** The cube wants to sleep. */
  | {type: 'goodbye'};

/** One conversation with one cube. It reads no clock and sends nothing itself. */
export interface Driver {
  /** Sent first, in order. A cube that understands them answers with its state. */
  greeting: Request[];
  stateRequest: Request;
  /** Absent where the battery comes with every state. */
  batteryRequest?: Request;
  /** Reports each turn once and in order, and nothing for a bad packet. */
  receive(packet: Packet): Report[];
}

export interface Protocol {
  namePrefixes: readonly string[];
  /** To subscribe to. The service of the first identifies the protocol. */
  notify: readonly Channel[];
  largestPacket: number;
  /** The likeliest first. Absent where the driver needs no address. */
  guessMacs?(advertisement: Advertisement): Mac[];
  createDriver(cube: {name: string; mac: Mac}): Driver;
}
