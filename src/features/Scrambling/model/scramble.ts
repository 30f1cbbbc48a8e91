import {
  applyMoves,
  FACES,
  FAMILIES,
  formatMoves,
  invertMoves,
  plainMove,
  type Cube,
  type Move,
} from '../../../entities/Cube/model';
import {drawCube} from './drawCube';
import {secureRandom, seededRandom, type RandomBelow} from './random';
import {runInSlices, type Sliced} from './slices';
import {finishTables, movesReaching} from './solver';

const MIN_MOVES = 20;
const MAX_MOVES = 25;
const AXES = 3;

function axisOf(move: Move): number {
  return FACES.indexOf(FAMILIES[move.family].follows) % AXES;
}

/** Random face turns, each on another axis than the one before. */
function drawEnding(length: number, random: RandomBelow): Move[] {
  let axis = random(AXES);
  return Array.from({length}, () => {
    axis = (axis + 1 + random(AXES - 1)) % AXES;
    const family = FACES[axis + AXES * random(2)];
    return plainMove({family, amount: 1 + random(3)});
  });
}

/**
 * When the direct way to the state is too short, it goes there by way of a
 * random ending. Drawing another state would make the near ones rarer.
 */
export function* scrambleFor(cube: Cube, random: RandomBelow): Sliced<string> {
  let moves = yield* movesReaching(cube, MAX_MOVES);
  for (let tries = 1; moves.length < MIN_MOVES; tries++) {
    yield;
    const ending = drawEnding(Math.min(tries, MAX_MOVES - MIN_MOVES), random);
    const opening = yield* movesReaching(
      applyMoves(cube, invertMoves(ending)),
      MAX_MOVES - ending.length,
      axisOf(ending[0]),
    );
    moves = [...opening, ...ending];
  }
  return formatMoves(moves);
}

/** Does not wait for the solver's tables, so the first one comes sooner. */
export function quickScramble(random = secureRandom): Sliced<string> {
  return scrambleFor(drawCube(random), random);
}

/** Depends on nothing but the random numbers. */
export function* steadyScramble(random = secureRandom): Sliced<string> {
  yield* finishTables();
  return yield* quickScramble(random);
}

/** The same scramble for a 32-bit seed on every engine, whatever ran before. */
export function scrambleFromSeed(seed: number): Promise<string> {
  return runInSlices(steadyScramble(seededRandom(seed)));
}

/** One that is not from the Timer's stock, whose first the user has seen. */
export function freshScramble(): Promise<string> {
  return runInSlices(quickScramble());
}
