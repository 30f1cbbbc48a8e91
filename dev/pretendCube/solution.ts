import {
  applyMove,
  invertMove,
  SOLVED_CUBE,
} from '../../src/entities/Cube/model';
import type {Move} from '../../src/entities/Cube/model';
import type {Chip} from './firmware';

function turnsSinceSolved({cube, turns}: Chip): Move[] {
  let count = 0;
  for (let earlier = cube; earlier !== SOLVED_CUBE; count++) {
    earlier = applyMove(earlier, invertMove(turns[count].move));
  }
  return turns
    .slice(0, count)
    .map(({move}) => move)
    .reverse();
}

export function solutionOf(chip: Chip): Move[] {
  return turnsSinceSolved(chip).map(invertMove).reverse();
}
