import {centresOf, colourOf, EDGE_STICKERS, faceOf} from '../../Cube/model';
import type {Colour, Cube} from '../../Cube/model';

/** The other colour of each cross edge that is not in place, in any grip. */
export function wrongCrossEdges(cube: Cube, cross: Colour): Colour[] {
  const centres = centresOf(cube);
  return EDGE_STICKERS.flatMap(stickers => {
    const wanted = stickers.map(sticker => centres[Math.floor(sticker / 9)]);
    const crossSide = wanted.indexOf(faceOf(cross));
    const inPlace = stickers.every(
      (sticker, side) => cube[sticker] === wanted[side],
    );
    return crossSide < 0 || inPlace ? [] : [colourOf(wanted[1 - crossSide])];
  });
}
