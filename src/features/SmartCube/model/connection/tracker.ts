import {applyMove, FACES, SOLVED_CUBE} from '../../../../entities/Cube/model';
import type {Cube, Move} from '../../../../entities/Cube/model';
import {fitClock, type ClockFit} from '../clockFit';
import type {Report, TurnReport} from '../protocols/types';
import {realState} from './solvedOffset';
import type {CubeEvent} from './types';

/** About a scramble's worth, which is what dates a solve's first turn. */
const RECENT = {turns: 32, ms: 60000};

export interface Tracker {
  cube(): Cube;
  /** Takes the reports of one packet. */
  track(reports: readonly Report[], arrivalMs: number): CubeEvent[];
  /** Takes the cube as solved, and gives what it believes its state to be. */
  markSolved(): Cube;
}

function turnBetween(before: Cube, after: Cube): Move | undefined {
  return FACES.flatMap(family =>
    [1, -1].map(amount => ({family, amount})),
  ).find(move => applyMove(before, move) === after);
}

/** Follows the state turn by turn, and checks it against what the cube reports. */
export function createTracker(first: Cube, firstSolvedAs: Cube): Tracker {
  let solvedAs = firstSolvedAs;
  let believed = first;
  let cube = realState(first, solvedAs);
  let knownAtMs = -Infinity;
  let recent: TurnReport[] = [];

  function onTurn(
    {move, cubeMs, arrivalMs}: Omit<TurnReport, 'type'>,
    nowMs: number,
    fit: ClockFit | null,
  ): CubeEvent {
    const before = cube;
    believed = applyMove(believed, move);
    cube = applyMove(cube, move);
    const fittedMs = fit && cubeMs !== null ? fit(cubeMs) : Infinity;
    const atMs = Math.min(arrivalMs ?? nowMs, fittedMs);
    const turn = {move, cubeMs, arrivalMs, atMs, notBeforeMs: knownAtMs};
    if (cubeMs !== null || arrivalMs !== null) {
      knownAtMs = atMs;
    }
    return {type: 'turn', turn, before, cube};
  }

  function onState(reported: Cube, nowMs: number): CubeEvent[] {
    const events: CubeEvent[] = [];
    if (reported !== believed) {
      const move = turnBetween(believed, reported);
      if (move) {
        events.push(onTurn({move, cubeMs: null, arrivalMs: null}, nowMs, null));
      } else {
        believed = reported;
        cube = realState(reported, solvedAs);
        events.push({type: 'gap', cube, atMs: nowMs});
      }
    }
    knownAtMs = nowMs;
    return events;
  }

  return {
    cube: () => cube,
    track(reports, nowMs) {
      const turns = reports.filter(report => report.type === 'turn');
      recent = [...recent, ...turns]
        .filter(
          ({arrivalMs}) => arrivalMs !== null && nowMs - arrivalMs < RECENT.ms,
        )
        .slice(-RECENT.turns);
      const fit = turns.length > 0 ? fitClock(recent) : null;
      return reports.flatMap(report => {
        switch (report.type) {
          case 'turn':
            return onTurn(report, nowMs, fit);
          case 'state':
            return onState(report.cube, nowMs);
          case 'lost':
            return {type: 'gap', cube, atMs: nowMs};
          default:
            return [];
        }
      });
    },
    markSolved() {
      cube = SOLVED_CUBE;
      solvedAs = believed;
      return solvedAs;
    },
  };
}
