import {
  applyMove,
  FAMILIES,
  invertMove,
  oppositeFace,
  plainMove,
  quarterTurns,
  SOLVED_CUBE,
} from '../../../../entities/Cube/model';
import type {Cube, Move} from '../../../../entities/Cube/model';

/** Beyond this, solving the cube is easier than reading the way back. */
const LONGEST_WAY_BACK = 8;

export type Guidance =
  /** Too far from the scramble: the cube has to be solved first. */
  | {stage: 'unsolved'}
  /** `moves` is the rest of the scramble or, when astray, the way back to it. */
  | {stage: 'following' | 'astray'; moves: Move[]; done: number; total: number}
  | {stage: 'scrambled'};

export interface ScrambleGuide {
  scrambled: Cube;
  /** For a state that was reached by unknown turns. */
  locate(cube: Cube): Guidance;
  follow(move: Move, cube: Cube): Guidance;
}

/** A turn still to make, with its place in the scramble unless it is a fix. */
interface Step {
  move: Move;
  index: number | null;
}

/** Opposite faces commute, so a turn can be taken off the second step too. */
function afterTurn(steps: readonly Step[], turn: Move): Step[] {
  const opposite = oppositeFace(FAMILIES[turn.family].follows);
  const at = steps[0]?.move.family === opposite ? 1 : 0;
  const step = steps[at];
  if (step?.move.family !== turn.family) {
    return [{move: plainMove(invertMove(turn)), index: null}, ...steps];
  }
  const rest = {family: turn.family, amount: step.move.amount - turn.amount};
  const left =
    quarterTurns(rest) === 0 ? [] : [{...step, move: plainMove(rest)}];
  return [...steps.slice(0, at), ...left, ...steps.slice(at + 1)];
}

/** For a scramble of outer turns, made with white on top and green in front. */
export function createScrambleGuide(scramble: readonly Move[]): ScrambleGuide {
  const path = [SOLVED_CUBE];
  scramble.forEach((move, i) => path.push(applyMove(path[i], move)));
  let steps: Step[] | null = null;

  function stepsFrom(cube: Cube): Step[] | null {
    const done = path.lastIndexOf(cube);
    return done < 0
      ? null
      : scramble.map((move, index) => ({move, index})).slice(done);
  }

  /** Half of a half turn, made either way round, is no mistake. */
  function isMistake({move, index}: Step): boolean {
    return (
      index === null ||
      ![2, quarterTurns(move)].includes(quarterTurns(scramble[index]))
    );
  }

  function guidance(): Guidance {
    const mistakes = (steps ?? []).map(isMistake).lastIndexOf(true) + 1;
    if (!steps || mistakes > LONGEST_WAY_BACK) {
      steps = null;
      return {stage: 'unsolved'};
    }
    if (steps.length === 0) {
      return {stage: 'scrambled'};
    }
    const moves = steps.map(step => step.move);
    const total = scramble.length;
    const done = total - steps.filter(step => step.index !== null).length;
    return mistakes === 0
      ? {stage: 'following', moves, done, total}
      : {stage: 'astray', moves: moves.slice(0, mistakes), done, total};
  }

  return {
    scrambled: path[scramble.length],
    locate(cube) {
      steps = stepsFrom(cube);
      return guidance();
    },
    follow(move, cube) {
      steps = stepsFrom(cube) ?? (steps && afterTurn(steps, move));
      return guidance();
    },
  };
}
