import {drawMany, type Random} from '../../../entities/Task/model';

const FACES = [
  'anchor',
  'bell',
  'bicycle',
  'crown',
  'fish',
  'heart',
  'home',
  'key',
  'leaf',
  'music',
  'star',
  'umbrella',
] as const;

export type Face = (typeof FACES)[number];

/** The pairs in each grid of a run, in order. */
export const GRID_PAIRS = [2, 3, 4, 6, 8, 10, 12];

/** This many errors on one grid end the run. */
export const ERROR_LIMIT = 4;

/** Cards are known by their place in `faces`. */
export interface Grid {
  faces: readonly Face[];
  /** The cards of this turn: one, or two that did not match. */
  open: readonly number[];
  matched: readonly number[];
  /** The cards shown in earlier turns. */
  seen: readonly number[];
  errors: number;
  flips: number;
  /** From the grid's appearance to its latest flip. */
  elapsedMs: number;
}

export function dealGrid(pairs: number, random: Random): Grid {
  const faces = drawMany(FACES, pairs, random);
  return {
    faces: drawMany([...faces, ...faces], 2 * pairs, random),
    open: [],
    matched: [],
    seen: [],
    errors: 0,
    flips: 0,
    elapsedMs: 0,
  };
}

export function gridStatus(grid: Grid): 'playing' | 'cleared' | 'failed' {
  if (grid.errors >= ERROR_LIMIT) {
    return 'failed';
  }
  return grid.matched.length === grid.faces.length ? 'cleared' : 'playing';
}

export function coverMismatch(grid: Grid): Grid {
  return grid.open.length === 2 ? {...grid, open: []} : grid;
}

/** A mismatch is bad luck unless the cards already shown ruled it out. */
function wasAvoidable(
  {faces, seen}: Grid,
  first: number,
  second: number,
): boolean {
  return seen.some(
    card => card === second || (card !== first && faces[card] === faces[first]),
  );
}

export function flipCard(before: Grid, card: number, elapsedMs: number): Grid {
  const grid = coverMismatch(before);
  const faceUp = grid.open.includes(card) || grid.matched.includes(card);
  if (faceUp || gridStatus(grid) !== 'playing') {
    return before;
  }
  const flipped = {...grid, flips: grid.flips + 1, elapsedMs};
  if (grid.open.length === 0) {
    return {...flipped, open: [card]};
  }
  const [first] = grid.open;
  if (grid.faces[first] === grid.faces[card]) {
    return {...flipped, open: [], matched: [...grid.matched, first, card]};
  }
  return {
    ...flipped,
    open: [first, card],
    seen: [...grid.seen, first, card],
    errors: grid.errors + (wasAvoidable(grid, first, card) ? 1 : 0),
  };
}
