/** With no packet for this long, the timer counts as unplugged. */
export const SIGNAL_TIMEOUT_MS = 2000;

export type RunEvent =
  | {type: 'started'; at: number}
  | {type: 'finished'; timeMs: number}
  | {type: 'abandoned'};

export interface RunDetector {
  /** Takes a packet's time and the moment when it arrived. */
  read(timeMs: number, arrivedAt: number): RunEvent | null;
  loseSignal(): RunEvent | null;
}

/**
 * Tells runs from the digits alone, since the checksum does not cover the
 * status and many timers never send "stopped".
 */
export function createRunDetector(): RunDetector {
  let previousMs: number | null = null;
  let risesInARow = 0;
  let startedWithMs: number | null = null;

  function end(event: RunEvent): RunEvent | null {
    const wasRunning = startedWithMs !== null;
    startedWithMs = null;
    return wasRunning ? event : null;
  }

  return {
    read(timeMs, arrivedAt) {
      const beforeMs = previousMs;
      previousMs = timeMs;
      risesInARow =
        beforeMs !== null && timeMs > beforeMs ? risesInARow + 1 : 0;

      if (timeMs === 0 || timeMs === beforeMs) {
        const hasRun = startedWithMs !== null && timeMs > startedWithMs;
        return end(hasRun ? {type: 'finished', timeMs} : {type: 'abandoned'});
      }
      // Away from zero one rise is not enough: swapped digits pass the checksum.
      const leftZero = beforeMs === 0 && timeMs <= SIGNAL_TIMEOUT_MS;
      if (startedWithMs === null && (leftZero || risesInARow >= 2)) {
        startedWithMs = timeMs;
        return {type: 'started', at: arrivedAt - timeMs};
      }
      return null;
    },

    loseSignal() {
      previousMs = null;
      return end({type: 'abandoned'});
    },
  };
}
