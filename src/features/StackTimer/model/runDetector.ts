import type {TimerInput} from '../../../entities/Solve/model';

/** With no packet for this long, the timer counts as unplugged. */
export const SIGNAL_TIMEOUT_MS = 2000;

export interface RunDetector {
  /** Takes the time in a packet and the moment when the timer showed it. */
  read(timeMs: number, at: number): TimerInput | null;
  loseSignal(): TimerInput | null;
}

/**
 * Tells runs from the digits alone, since the checksum does not cover the
 * status and many timers never send "stopped". A run counts only if it was
 * heard leaving zero: otherwise its inspection penalty would be unknown.
 */
export function createRunDetector(): RunDetector {
  let previousMs: number | null = null;
  let firstRunningMs: number | null = null;

  return {
    read(timeMs, at) {
      const beforeMs = previousMs;
      previousMs = timeMs;

      if (firstRunningMs === null) {
        if (beforeMs !== 0 || timeMs === 0 || timeMs > SIGNAL_TIMEOUT_MS) {
          return null;
        }
        firstRunningMs = timeMs;
        return {type: 'deviceStart', at: at - timeMs};
      }
      if (timeMs !== 0 && timeMs !== beforeMs) {
        return null;
      }
      const hasRisen = timeMs > firstRunningMs;
      firstRunningMs = null;
      return hasRisen ? {type: 'deviceStop', at, timeMs} : {type: 'cancel', at};
    },

    loseSignal() {
      const wasRunning = firstRunningMs !== null;
      previousMs = null;
      firstRunningMs = null;
      return wasRunning ? {type: 'deviceLost'} : null;
    },
  };
}
