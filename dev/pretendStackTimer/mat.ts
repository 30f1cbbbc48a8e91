import type {Packet} from '../../src/features/StackTimer/model';

/** A competition timer's pads, buttons and display. */
export interface Mat {
  plugged: boolean;
  putHands(at: number): void;
  liftHands(at: number): void;
  reset(): void;
  packetAt(at: number): Packet;
}

const READY_AFTER_MS = 550;
const LONGEST_MS = 599_999;

export function createMat(): Mat {
  let handsSince: number | null = null;
  let startedAt: number | null = null;
  let stoppedAt: number | null = null;

  function statusAt(at: number): Packet['status'] {
    if (startedAt !== null) {
      return stoppedAt === null ? ' ' : 'S';
    }
    if (handsSince !== null) {
      return at - handsSince >= READY_AFTER_MS ? 'A' : 'C';
    }
    return 'I';
  }

  return {
    plugged: true,
    putHands(at) {
      if (statusAt(at) === ' ') {
        stoppedAt = at;
      }
      handsSince = at;
    },
    liftHands(at) {
      if (statusAt(at) === 'A') {
        startedAt = at;
      }
      handsSince = null;
    },
    reset() {
      startedAt = null;
      stoppedAt = null;
    },
    packetAt(at) {
      const ranMs = startedAt === null ? 0 : (stoppedAt ?? at) - startedAt;
      const timeMs = Math.floor(Math.min(LONGEST_MS, Math.max(0, ranMs)));
      return {status: statusAt(at), timeMs};
    },
  };
}
