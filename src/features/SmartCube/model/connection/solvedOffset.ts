import {
  fromPieces,
  SOLVED_CUBE,
  toPieces,
} from '../../../../entities/Cube/model';
import type {Cube} from '../../../../entities/Cube/model';

/** The real state of a cube that reports `solvedAs` when it is really solved. */
export function realState(reported: Cube, solvedAs: Cube): Cube {
  if (solvedAs === SOLVED_CUBE) {
    return reported;
  }
  const home = toPieces(solvedAs);
  const now = toPieces(reported);
  const cp = now.cp.map(piece => home.cp.indexOf(piece));
  const ep = now.ep.map(piece => home.ep.indexOf(piece));
  return fromPieces({
    cp,
    ep,
    co: cp.map((piece, slot) => (now.co[slot] + 3 - home.co[piece]) % 3),
    eo: ep.map((piece, slot) => now.eo[slot] ^ home.eo[piece]),
  });
}
