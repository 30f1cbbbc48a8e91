import {applyMove, applyMoves, SOLVED_CUBE} from '../cube';
import {FAMILIES} from '../move';
import {movesOf} from '../notation/parseMoves';
import {drawSolid} from '../picture/solid';

const cube = applyMoves(SOLVED_CUBE, movesOf("R U2 F' L D B2 R' F U' L2 D' B"));

/** Each sticker's letter and middle, whichever layer it was drawn in. */
function stickersSeen(drawings) {
  const middleOf = path => {
    const numbers = path.match(/[\d.]+/g).map(Number);
    return [0, 1].map(axis => (numbers[axis] + numbers[axis + 4]).toFixed(1));
  };
  return drawings
    .flatMap(({stickers}) => Object.entries(stickers))
    .flatMap(([letter, paths]) =>
      paths.match(/M.*?Z/g).map(path => `${letter} ${middleOf(path)}`),
    )
    .sort();
}

test.each(Object.keys(FAMILIES))(
  'an animated %s ends on the picture of the turned cube',
  family => {
    for (const amount of [1, -1, 2]) {
      const move = {family, amount};
      const seen = stickersSeen(drawSolid(cube, {move, share: 1}));
      expect(seen).toHaveLength(27);
      expect(seen).toEqual(stickersSeen(drawSolid(applyMove(cube, move))));
    }
  },
);
