import {findCrosses} from '../../src/entities/Cross/model';
import {
  applyMove,
  invertMove,
  invertMoves,
  SOLVED_CUBE,
} from '../../src/entities/Cube/model';
import type {Move} from '../../src/entities/Cube/model';
import {
  predictCases,
  type Prediction,
} from '../../src/features/CfopTools/model';
import type {Chip} from './firmware';

const FEW_TURNS = 10;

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

/** CFOP on a white cross, unless a few turns can simply be undone. */
export function solutionOf(chip: Chip): Move[] {
  const scramble = turnsSinceSolved(chip);
  if (scramble.length <= FEW_TURNS) {
    return invertMoves(scramble);
  }
  const crosses = findCrosses(scramble, 'white');
  const cross = [...crosses.rotation, ...crosses.solutions[0]];
  const {rotation, pairs, oll, pll} = predictCases(
    scramble,
    cross,
    'white',
  ) as Prediction;
  const f2l = pairs.flatMap(pair => [...pair.freeing, ...pair.moves]);
  return [...cross, ...rotation, ...f2l, ...oll.moves, ...pll.moves];
}
