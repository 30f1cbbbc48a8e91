import {
  allGrips,
  colourOf,
  faceOf,
  FACES,
  gripsWithBottom,
  invertMoves,
  stickerDestinations,
} from '../../Cube/model';
import type {Colour, Move} from '../../Cube/model';
import {CROSS_STICKERS, crossStateOf} from './crossState';
import {shortestPaths} from './search';

export interface Crosses {
  /** Takes the scrambled cube to the cross at the bottom and `front` in front. */
  readonly rotation: readonly Move[];
  readonly front: Colour;
  /** Every shortest solution after the rotation, the easiest to turn first. */
  readonly solutions: readonly (readonly Move[])[];
}

const FRONT = FACES.indexOf('F');
const BOTTOM = FACES.indexOf('D');
const CENTRE_STICKERS = [FRONT, BOTTOM].map(face => face * 9 + 4);

/** Quarter turns, and more for the faces that make the hands regrip. */
function addEffort(sum: number, {family, amount}: Move): number {
  return sum + Math.abs(amount) + (family === 'B' ? 3 : family === 'F' ? 1 : 0);
}

function follow(stickers: readonly number[], moves: readonly Move[]): number[] {
  const places = stickers.slice();
  for (const move of moves) {
    const destinations = stickerDestinations(move);
    for (let at = places.length - 1; at >= 0; at--) {
      places[at] = destinations[places[at]];
    }
  }
  return places;
}

/** A cross that is already solved has one solution, of no moves. */
export function findCrosses(
  scramble: readonly Move[],
  colour: Colour,
): Crosses {
  const [held] = gripsWithBottom(faceOf(colour));
  const [front, bottom, ...edges] = follow(
    [...CENTRE_STICKERS, ...CROSS_STICKERS],
    [...invertMoves(held.rotation), ...scramble],
  );
  // Wide turns and rotations in a scramble leave the centres somewhere else.
  const {rotation} =
    allGrips().find(
      ({centres}) =>
        centres[FRONT] === FACES[Math.floor(front / 9)] &&
        centres[BOTTOM] === FACES[Math.floor(bottom / 9)],
    ) ?? held;
  const solutions = shortestPaths(crossStateOf(follow(edges, rotation)))
    .map(moves => ({moves, effort: moves.reduce(addEffort, 0)}))
    .sort((a, b) => a.effort - b.effort)
    .map(({moves}) => moves);
  return {rotation, front: colourOf(held.centres[FRONT]), solutions};
}
