import {
  allGrips,
  applyMoves,
  FAMILIES,
  isValidCube,
  parseMoves,
} from '../../../entities/Cube/model';
import type {Move} from '../../../entities/Cube/model';
import {rebuildMoves} from './stream/rebuildMoves';
import {streamOf} from './stream/stream';
import {timestampsOf} from './timing/turnTimes';
import type {TurnTime} from './timing/turnTimes';
import {linkedGrips} from './tracking/gripTurns';
import {cubeOf, HOME, placesOf} from './tracking/places';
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
  // The cube names faces by their centres, however the scramble left it held.
  const upright = {...from, grip: linkedGrips()[0]};
  const rebuilt = rebuildMoves(streamOf(traceMoves(upright, moves), stamps));
  return play(upright, rebuilt.moves, rebuilt.times);
}

export function readSolve(input: ReconstructionInput): ReadSolve {
  let from: HeldCube = {places: HOME, grip: linkedGrips()[0]};
  if (input.startState && isValidCube(input.startState)) {
    from = {...from, places: placesOf(input.startState)};
  } else {
    const scramble = parseMoves(input.scramble);
    if (!scramble.ok) {
      const error = {...scramble.error, field: 'scramble'} as const;
      return {error, played: play(from, [], null)};
    }
    from = traceMoves(from, scramble.moves).end;
  }
  const solution = parseMoves(input.moves);
  if (!solution.ok) {
    const error = {...solution.error, field: 'moves'} as const;
    return {error, played: play(from, [], null)};
  }
  const played = solution.moves.some(({atMs}) => atMs !== undefined)
    ? playTimed(from, solution.moves, input.timeMs)
    : play(from, solution.moves, null);
  return {error: null, played};
}
