import type {Move} from '../../Cube/model';
import {
  buildHalfTurns,
  CROSS_STICKERS,
  crossStateOf,
  FACE_TURNS,
  HALF_STATES,
} from './crossState';
import type {CrossState} from './crossState';

/**
 * Distances are kept this far from solved. That is a seventeenth of the work
 * of the full table, and leaves the search at most three turns to try blind.
 */
const KNOWN_DEPTH = 5;
const FURTHER = KNOWN_DEPTH + 1;

type Search = (start: CrossState) => Move[][];

function buildDistances(halfTurns: readonly number[][]): Uint8Array {
  const halves = HALF_STATES;
  const distances = new Uint8Array(halves * halves).fill(FURTHER);
  const queue = [crossStateOf(CROSS_STICKERS)];
  distances[queue[0]] = 0;

  function reachFrom(state: CrossState): void {
    const depth = distances[state] + 1;
    const high = halfTurns[(state / halves) | 0];
    const low = halfTurns[state % halves];
    for (let turn = low.length - 1; turn >= 0; turn--) {
      const next = high[turn] * halves + low[turn];
      if (distances[next] > depth) {
        distances[next] = depth;
        queue.push(next);
      }
    }
  }

  for (let at = 0; distances[queue[at]] < KNOWN_DEPTH; at++) {
    reachFrom(queue[at]);
  }
  return distances;
}

/** No face turns twice running, and opposite faces come in one order only. */
function turnsAfter(previous: number, turns: readonly number[]): number[] {
  return turns.filter(turn => {
    const step = Math.floor(turn / 3) - Math.floor(previous / 3);
    return step !== 0 && step !== -3;
  });
}

function buildSearch(): Search {
  const halves = HALF_STATES;
  const halfTurns = buildHalfTurns();
  const distances = buildDistances(halfTurns);
  const anyTurn = FACE_TURNS.map((_, turn) => turn);
  const followers = anyTurn.map(turn => turnsAfter(turn, anyTurn));

  return start => {
    const found: Move[][] = [];
    const path: Move[] = [];

    function extend(state: CrossState, left: number, turns: number[]): void {
      if (left === 0) {
        found.push(path.slice());
        return;
      }
      const high = halfTurns[(state / halves) | 0];
      const low = halfTurns[state % halves];
      for (let at = 0, count = turns.length; at < count; at++) {
        const turn = turns[at];
        const next = high[turn] * halves + low[turn];
        if (distances[next] < left) {
          path.push(FACE_TURNS[turn]);
          extend(next, left - 1, followers[turn]);
          path.pop();
        }
      }
    }

    for (let length = distances[start]; found.length === 0; length++) {
      extend(start, length, anyTurn);
    }
    return found;
  };
}

let search: Search | undefined;

/** Every shortest way to the cross on D, in face turns. */
export function shortestPaths(start: CrossState): Move[][] {
  return (search ??= buildSearch())(start);
}
