import {
  allGrips,
  applyMoves,
  FAMILIES,
  formatMoves,
  isValidCube,
  parseMoves,
} from '../../../entities/Cube/model';
import type {Move} from '../../../entities/Cube/model';
import {rebuildMoves} from './stream/rebuildMoves';
import {streamOf} from './stream/stream';
import {timestampsOf} from './timing/turnTimes';
import type {TurnTime} from './timing/turnTimes';
import {linkedGrips} from './tracking/gripTurns';
import {cubeOf, HOME, isHome, placesOf} from './tracking/places';
import {traceMoves} from './tracking/trace';
import type {HeldCube, Trace} from './tracking/trace';
import type {Reconstruction, ReconstructionInput} from './types';

interface PlayedMoves extends Pick<Reconstruction, 'start' | 'moves'> {
  readonly trace: Trace;
  /** One for each turn, or null unless every turn has a timestamp. */
  readonly times: readonly TurnTime[] | null;
}

export interface ReadSolve extends Pick<Reconstruction, 'error'> {
  readonly played: PlayedMoves;
}

function play(
  from: HeldCube,
  moves: readonly Move[],
  times: readonly TurnTime[] | null,
): PlayedMoves {
  const {rotation} = allGrips()[from.grip.index];
  return {
    start: applyMoves(cubeOf(from.places), rotation),
    moves,
    trace: traceMoves(from, moves),
    times: times?.some(({lastMs}) => Number.isNaN(lastMs)) ? null : times,
  };
}

/** Timed face turns are a smart cube's stream. Anything else is as written. */
function playTimed(
  from: HeldCube,
  moves: readonly Move[],
  timeMs: number,
): PlayedMoves {
  const stamps = timestampsOf(moves, timeMs);
  const kinds = moves.map(({family}) => FAMILIES[family].kind);
  if (kinds.includes('wide') || kinds.includes('slice')) {
    const times = stamps.map(ms => ({firstMs: ms, lastMs: ms}));
    return play(from, moves, times);
  }
  const rebuilt = rebuildMoves(streamOf(traceMoves(from, moves), stamps));
  return play({...from, grip: linkedGrips()[0]}, rebuilt.moves, rebuilt.times);
}

/** A posted reconstruction often opens with its scramble, which is no part of it. */
function playTyped(
  from: HeldCube,
  moves: readonly Move[],
  scramble: readonly Move[],
): PlayedMoves {
  const whole = play(from, moves, null);
  if (
    isHome(whole.trace.end.places) ||
    formatMoves(moves.slice(0, scramble.length)) !== formatMoves(scramble)
  ) {
    return whole;
  }
  const rest = play(from, moves.slice(scramble.length), null);
  return isHome(rest.trace.end.places) ? rest : whole;
}

export function readSolve(input: ReconstructionInput): ReadSolve {
  const {startState} = input;
  const hasStart = !!startState && isValidCube(startState);
  const held = {
    places: hasStart ? placesOf(startState) : HOME,
    grip: linkedGrips()[0],
  };
  const scramble = parseMoves(hasStart ? '' : input.scramble);
  if (!scramble.ok) {
    const error = {...scramble.error, field: 'scramble'} as const;
    return {error, played: play(held, [], null)};
  }
  const from = traceMoves(held, scramble.moves).end;
  const solution = parseMoves(input.moves);
  if (!solution.ok) {
    const error = {...solution.error, field: 'moves'} as const;
    return {error, played: play(from, [], null)};
  }
  const played = solution.moves.some(({atMs}) => atMs !== undefined)
    ? playTimed(from, solution.moves, input.timeMs)
    : playTyped(from, solution.moves, scramble.moves);
  return {error: null, played};
}
