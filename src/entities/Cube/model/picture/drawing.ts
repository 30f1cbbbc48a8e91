export type Point = readonly [x: number, y: number];

/** SVG paths: the plastic, and over it the stickers of each facelet letter. */
export interface Drawing {
  body: string;
  stickers: Record<string, string>;
}

export function polygon(corners: readonly Point[]): string {
  const points = corners.map(([x, y]) => `${x.toFixed(3)} ${y.toFixed(3)}`);
  return `M${points.join('L')}Z`;
}

export function addSticker(
  drawing: Drawing,
  letter: string,
  corners: readonly Point[],
): void {
  drawing.stickers[letter] =
    (drawing.stickers[letter] ?? '') + polygon(corners);
}

/** Half a sticker's width, where a piece is 1 wide, before it is rounded. */
export const STICKER_REACH = 0.36;

export const SQUARE: readonly Point[] = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
];

/** A face's nine stickers in facelet order, from its centre. */
export const CELLS: readonly Point[] = [-1, 0, 1].flatMap(row =>
  [-1, 0, 1].map((column): Point => [column, row]),
);
