import {unsafeUniformIntDistribution, xoroshiro128plus} from 'pure-rand';
import {
  applyMove,
  centresOf,
  FACES,
  FAMILIES,
  oppositeFace,
  SOLVED_CUBE,
} from '../../src/entities/Cube/model';

/**
 * What a smart cube would report for these moves at `tps` moves a second.
 * Moves come 60 to 140% of the mean interval apart. The faces of a slice follow
 * each other by 10 to 50% of it, and the quarters of a half turn by 15 to 55%.
 */
export function simulateStream(moves, tps, seed) {
  const generator = xoroshiro128plus(seed);
  const gap = (least, most) =>
    (10 * unsafeUniformIntDistribution(least, most, generator)) / tps;
  const stream = [];
  let held = SOLVED_CUBE;
  let atMs = 0;
  for (const move of moves) {
    const {kind, follows} = FAMILIES[move.family];
    const face = centresOf(held)[FACES.indexOf(follows)];
    const amount = Math.sign(move.amount);
    const far = {family: oppositeFace(face), amount};
    const quarter = {
      face: [{family: face, amount}],
      wide: [far],
      slice: [far, {family: face, amount: -amount}],
      rotation: [],
    }[kind];
    for (let part = 0; part < Math.abs(move.amount); part++) {
      quarter.forEach((turn, side) => {
        const wait = side ? gap(10, 50) : part ? gap(15, 55) : gap(60, 140);
        atMs += stream.length ? wait : 0;
        stream.push({...turn, atMs: Math.round(atMs)});
      });
    }
    held = applyMove(held, move);
  }
  return stream;
}

/** Each counted move with the quarter turns of the stream that it covers. */
export function spansOf(moves) {
  let end = 0;
  return moves.flatMap(move => {
    const {kind} = FAMILIES[move.family];
    const isSlice = kind === 'slice';
    const size = Math.abs(move.amount) * (isSlice ? 2 : 1);
    if (kind === 'rotation') {
      return [];
    }
    end += size;
    return [{move, isSlice, size, start: end - size, end}];
  });
}
