import {applyMove, SOLVED_CUBE, type Move} from '../../src/entities/Cube/model';
import {createEmitter, type Unsubscribe} from '../../src/shared/lib';
import type {Chip} from './firmware';

/** As slow as the slowest real clock on record. */
const CLOCK_RATE = 0.992;

/** The plastic and its chip, which count turns whether or not anyone listens. */
export interface Puzzle {
  chip(): Chip;
  /** A quarter turn of an outer face. */
  turn(move: Move): void;
  onTurn(listener: () => void): Unsubscribe;
}

export function createPuzzle(): Puzzle {
  const turned = createEmitter();
  const wokeAt = performance.now();
  const cubeMs = (): number =>
    Math.round((performance.now() - wokeAt) * CLOCK_RATE);
  let cube = SOLVED_CUBE;
  let turns: Chip['turns'] = [];

  return {
    chip: () => ({cube, turns, cubeMs: cubeMs()}),
    turn(move) {
      cube = applyMove(cube, move);
      turns = [{move, cubeMs: cubeMs()}, ...turns];
      turned.emit();
    },
    onTurn: turned.on,
  };
}
