import type {Cube, Move} from '../../../../../entities/Cube/model';
import type {Report, Request, TurnReport} from '../types';
import {turnsAhead} from '../wire';

const MOST_HELD_TURNS = 16;
/** A state sent this soon after a turn may only have overtaken the next one. */
const QUIET_MS = 500;
const MOST_UNEXPLAINED_STATES = 3;

interface TurnQueue {
  onState(counter: number, cube: Cube | null, arrivalMs: number): Report[];
  onTurn(counter: number, turn: TurnReport): Report[];
  onHistory(counter: number, newestFirst: (Move | null)[]): Report[];
}

/**
 * Order for cubes that send each turn once. Turns after a missing one are held
 * while the cube is asked for its history.
 */
export function createTurnQueue(
  historyRequest: (newest: number, count: number) => Request,
): TurnQueue {
  // Turns are numbered by the cube's counter, carried on past 255.
  const held = new Map<number, TurnReport>();
  let hasState = false;
  let reported = 0;
  let newest = 0;
  let lastTurnMs = -Infinity;
  let unexplainedStates = 0;

  const numberOf = (counter: number): number =>
    reported + turnsAhead(counter, reported);

  /** A window is whole pairs, and one across the counter's wrap reads as zeros. */
  function askHistory(): Report[] {
    const missing = held.has(newest) ? newest - 1 : newest;
    const requests: Report[] = [];
    let oldest = (reported + 1) & ~1;
    while (oldest <= missing) {
      const last = Math.min(missing | 1, oldest | 0xff);
      const request = historyRequest(last & 0xff, last - oldest + 1);
      requests.push({type: 'request', request});
      oldest = last + 1;
    }
    return requests;
  }

  function release(): Report[] {
    const turns: Report[] = [];
    while (held.has(reported + 1)) {
      turns.push(held.get(++reported)!);
      held.delete(reported);
      unexplainedStates = 0;
    }
    return turns;
  }

  function giveUp(): Report[] {
    const turns = [...held].sort(([a], [b]) => a - b).map(([, turn]) => turn);
    held.clear();
    reported = newest;
    unexplainedStates = 0;
    return [{type: 'lost'}, ...turns];
  }

  return {
    onState(counter, cube, arrivalMs) {
      if (!cube) {
        return [];
      }
      if (!hasState) {
        hasState = true;
        reported = newest = counter;
      }
      const number = numberOf(counter);
      if (number === reported) {
        return [{type: 'state', cube}];
      }
      // Some cubes send a counter of 0 with the state of turn 255.
      if (number < newest || counter === 0) {
        return [];
      }
      if (arrivalMs - lastTurnMs < QUIET_MS) {
        return [{type: 'unsettled'}];
      }
      newest = number;
      return ++unexplainedStates > MOST_UNEXPLAINED_STATES
        ? [...giveUp(), {type: 'state', cube}]
        : [...askHistory(), {type: 'unsettled'}];
    },

    onTurn(counter, turn) {
      const number = numberOf(counter);
      if (!hasState || number <= reported || held.has(number)) {
        return [];
      }
      held.set(number, turn);
      newest = Math.max(newest, number);
      lastTurnMs = turn.arrivalMs ?? lastTurnMs;
      const turns = release();
      if (held.size === 0) {
        return turns;
      }
      return [
        ...turns,
        ...(held.size > MOST_HELD_TURNS ? giveUp() : askHistory()),
      ];
    },

    onHistory(counter, newestFirst) {
      const first = numberOf(counter);
      newestFirst.slice(0, counter + 1).forEach((move, age) => {
        const number = first - age;
        if (
          move &&
          number > reported &&
          number <= newest &&
          !held.has(number)
        ) {
          held.set(number, {type: 'turn', move, cubeMs: null, arrivalMs: null});
        }
      });
      return release();
    },
  };
}
