import type {Phase} from '../../../entities/Solve/model';
import {findCrossLayers} from './phases/crossFace';
import {findStepEnds} from './phases/findStepEnds';
import {isCfop} from './phases/isCfop';
import type {Layers} from './phases/layers';
import {phaseCases} from './phases/phaseCases';
import {readSolve} from './readSolve';
import type {ReadSolve} from './readSolve';
import {cutIntoStretches, turnsPerSecond} from './stretches';
import {estimatingClock, measuringClock, splitsClock} from './timing/clocks';
import type {Clock} from './timing/clocks';
import {readTimeNotes} from './timing/timeNote';
import {isHome} from './tracking/places';
import type {Reconstruction, ReconstructionInput} from './types';

function chooseClock(
  {moves, splitsMs, timeMs}: ReconstructionInput,
  {times, trace}: ReadSolve['played'],
  layers: Layers,
): Clock {
  if (times) {
    return measuringClock(times, trace, layers, timeMs);
  }
  if (splitsMs?.length) {
    return splitsClock(
      splitsMs.map(durationMs => ({durationMs, recognitionMs: null})),
    );
  }
  const shared = readTimeNotes(moves);
  const sharedMs = shared.reduce((sum, split) => sum + split.durationMs, 0);
  return shared.length > 0 && sharedMs === timeMs
    ? splitsClock(shared)
    : estimatingClock(timeMs, trace.turns.length);
}

/** Counts a solve's turns and splits it into CFOP phases. It never throws. */
export function reconstruct(input: ReconstructionInput): Reconstruction {
  const {timeMs} = input;
  const {error, played} = readSolve(input);
  const {start, moves, trace} = played;
  const {turns, states, end} = trace;
  const stm = turns.length;
  const solved = !error && isHome(end.places);
  const layers = findCrossLayers(states);
  const ends = error ? [] : findStepEnds(trace, layers);
  const clock = chooseClock(input, played, layers);

  let phases: Reconstruction['phases'] = null;
  let unfinished: Reconstruction['unfinished'] = null;
  if (isCfop(ends, stm)) {
    const boundaries = [...ends, {turn: stm, isMidTurn: false}];
    const stretches = cutIntoStretches(boundaries, moves, turns, clock, timeMs);
    phases = phaseCases(ends, layers, solved).map((phaseCase, phase) =>
      Object.assign(stretches[phase], {case: phaseCase}),
    );
    const rest = stretches[stretches.length - 1];
    const isEmpty = rest.stmCount === 0 && rest.startMs === rest.endMs;
    unfinished = solved || stm === 0 || isEmpty ? null : rest;
  }
  return {
    error,
    solved,
    stm,
    tps: turnsPerSecond(stm, timeMs),
    phases,
    unfinished,
    timeSource: clock.source,
    start,
    moves,
  };
}

/** The four fields of each phase that a solve stores. */
export function storedPhases({phases}: Reconstruction): Phase[] | null {
  return (
    phases?.map(({name, startMs, endMs, stmCount}) => ({
      name,
      startMs,
      endMs,
      stmCount,
    })) ?? null
  );
}

/** What to store in a solve's `phases`. */
export function phasesOf({
  moves,
  ...solve
}: Omit<ReconstructionInput, 'moves'> & {moves: string | null}):
  Phase[] | null {
  return moves === null ? null : storedPhases(reconstruct({...solve, moves}));
}
