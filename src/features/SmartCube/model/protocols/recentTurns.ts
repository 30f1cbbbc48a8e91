import type {Cube, Move} from '../../../../entities/Cube/model';
import type {Report, Request} from './types';
import {turnsAhead} from './wire';

/** A 16-bit gap overflows at 65.5 s; the rest is room for a late packet. */
const LONGEST_GAP_MS = 60000;

export interface RecentTurn {
  move: Move | null;
  /** Since the turn before it. */
  gapMs: number;
}

interface RecentTurns {
  onState(counter: number, cube: Cube | null): Report[];
  onTurns(
    counter: number,
    newestFirst: RecentTurn[],
    arrivalMs: number,
  ): Report[];
}

/** Order and time for cubes that repeat their latest turns in every packet. */
export function createRecentTurns(stateRequest: Request): RecentTurns {
  const askState: Report = {type: 'request', request: stateRequest};
  let reported: number | null = null;
  let doubted: number | null = null;
  let clock = {counter: 0, cubeMs: 0, arrivalMs: Infinity};

  function advanceClock(
    counter: number,
    newestFirst: RecentTurn[],
    arrivalMs: number,
  ): void {
    const count = turnsAhead(counter, clock.counter);
    const gapsMs = newestFirst
      .slice(0, count)
      .reduce((sum, turn) => sum + turn.gapMs, 0);
    const phoneMs = arrivalMs - clock.arrivalMs;
    const gapsSuffice = count <= newestFirst.length && phoneMs < LONGEST_GAP_MS;
    const passedMs = gapsSuffice ? gapsMs : Math.max(gapsMs, phoneMs);
    clock = {counter, cubeMs: clock.cubeMs + passedMs, arrivalMs};
  }

  return {
    onState(counter, cube) {
      const missed = turnsAhead(counter, reported ?? counter);
      if (!cube || missed < 0) {
        return [];
      }
      // The next turn's packet would bring the missed ones, with their times.
      if (missed > 0 && doubted !== counter) {
        doubted = counter;
        return [{type: 'unsettled'}];
      }
      if (reported === null) {
        clock.counter = counter;
      }
      reported = counter;
      const state: Report = {type: 'state', cube};
      return missed > 1 ? [{type: 'lost'}, state] : [state];
    },

    onTurns(counter, newestFirst, arrivalMs) {
      const count = turnsAhead(counter, reported ?? counter);
      const fresh = newestFirst.slice(0, count);
      if (count <= 0 || fresh.some(turn => !turn.move)) {
        return [];
      }
      reported = counter;
      advanceClock(counter, newestFirst, arrivalMs);

      const turns: Report[] = [];
      let {cubeMs} = clock;
      fresh.forEach(({move, gapMs}, age) => {
        turns.unshift({
          type: 'turn',
          move: move!,
          cubeMs,
          arrivalMs: age === 0 ? arrivalMs : null,
        });
        cubeMs -= gapMs;
      });
      return count > fresh.length
        ? [{type: 'lost'}, ...turns, askState]
        : turns;
    },
  };
}
