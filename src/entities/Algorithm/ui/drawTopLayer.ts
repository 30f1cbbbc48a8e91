import {addSticker, CELLS, polygon, SQUARE, STICKER_REACH} from '../../Cube';
import type {Drawing, Point} from '../../Cube';
import type {Cube} from '../../Cube/model';
import type {Arrow} from '../model/diagram';
import {RIM_STICKERS} from '../model/layers';

const MIDDLE = 2.1;
export const TOP_LAYER_SIZE: Point = [2 * MIDDLE, 2 * MIDDLE];

/** The way out through R, F, L and B, seen from above. */
// prettier-ignore
const SIDES: readonly Point[] = [[1, 0], [0, 1], [-1, 0], [0, -1]];
const RIM_DISTANCE = 1.74;
const RIM_REACH = 0.1;
/** How far the plastic shows around a sticker. */
const PLASTIC = 0.5 - STICKER_REACH;

const ARROW = {shaft: 0.04, wing: 0.17, head: 0.34, gap: 0.1};

/** The top face from above, with the stickers of its sides folded out. */
export function drawTopLayer(cube: Cube): Drawing {
  const drawing: Drawing = {body: '', stickers: {}};

  function add(sticker: number, [x, y]: Point, [wide, high]: Point): void {
    const corners = (margin: number): Point[] =>
      SQUARE.map(([right, down]) => [
        MIDDLE + x + right * (wide + margin),
        MIDDLE + y + down * (high + margin),
      ]);
    drawing.body += polygon(corners(PLASTIC));
    addSticker(drawing, cube[sticker], corners(0));
  }

  CELLS.forEach((cell, at) => add(at, cell, [STICKER_REACH, STICKER_REACH]));
  RIM_STICKERS.forEach((sticker, at) => {
    const [x, y] = SIDES[Math.floor(at / 3)];
    const along = (at % 3) - 1;
    add(
      sticker,
      [x * RIM_DISTANCE + y * along, y * RIM_DISTANCE - x * along],
      x === 0 ? [STICKER_REACH, RIM_REACH] : [RIM_REACH, STICKER_REACH],
    );
  });
  return drawing;
}

/** An outline to fill. The two arrows of a swap overlap into one. */
export function drawArrow([from, to]: Arrow): string {
  const [x, y] = CELLS[from];
  const [right, down] = [CELLS[to][0] - x, CELLS[to][1] - y];
  const length = Math.hypot(right, down);
  const tip = length - ARROW.gap;
  const half = [
    [2 * ARROW.gap, ARROW.shaft],
    [tip - ARROW.head, ARROW.shaft],
    [tip - ARROW.head, ARROW.wing],
  ];
  const mirrored = half.map(([along, aside]) => [along, -aside]).reverse();
  return polygon(
    [...half, [tip, 0], ...mirrored].map(([along, aside]) => [
      MIDDLE + x + (right * along - down * aside) / length,
      MIDDLE + y + (down * along + right * aside) / length,
    ]),
  );
}
