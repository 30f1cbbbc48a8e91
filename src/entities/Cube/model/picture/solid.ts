import type {Cube} from '../cube';
import {FACES} from '../faces';
import {FAMILIES, type Move} from '../move';
import {dot, FACE_AXES, TURNED_LAYERS, type Vector} from '../stickers';
import {
  addSticker,
  CELLS,
  polygon,
  SQUARE,
  STICKER_REACH,
  type Drawing,
  type Point,
} from './drawing';

export interface TurnInProgress {
  move: Move;
  /** From 0 to 1. */
  share: number;
}

/** The cube's long diagonal, so that no turn leaves the picture. */
export const SOLID_SIZE: Point = [5.4, 5.4];

/** The eye is 30° to the right of the front face, and 30° above it. */
const TO_EYE: Vector = [0.433, 0.5, 0.75];
const TO_RIGHT: Vector = [0.866, 0, -0.5];
const TO_BOTTOM: Vector = [0.25, -0.866, 0.433];

const STILL: TurnInProgress = {move: {family: 'U', amount: 0}, share: 0};

function mix([a, b, c]: readonly Vector[], weights: Vector): Vector {
  return a.map((_, i) => dot([a[i], b[i], c[i]], weights));
}

function turnedClockwise(v: Vector, axis: Vector, angle: number): Vector {
  const sideways = [
    v[1] * axis[2] - v[2] * axis[1],
    v[2] * axis[0] - v[0] * axis[2],
    v[0] * axis[1] - v[1] * axis[0],
  ];
  const cos = Math.cos(angle);
  const kept = dot(v, axis) * (1 - cos);
  return mix([v, sideways, axis], [cos, Math.sin(angle), kept]);
}

/** One of the three layers along `axis`, turned by `angle` about it. */
function drawLayer(
  cube: Cube,
  axis: Vector,
  layer: number,
  angle: number,
): Drawing {
  const drawing: Drawing = {body: '', stickers: {}};
  FACE_AXES.forEach((faceAxes, face) => {
    const turned = faceAxes.map(way => turnedClockwise(way, axis, angle));
    if (dot(turned[0], TO_EYE) <= 0) {
      return;
    }
    // From here on a place is [out of the face, along a row, down a column].
    const toX = turned.map(way => dot(way, TO_RIGHT));
    const toY = turned.map(way => dot(way, TO_BOTTOM));
    const toLayer = faceAxes.map(way => dot(way, axis));
    const depth = toLayer[0] === 0 ? 1 : layer * toLayer[0];
    const tile = (column: number, row: number, reach: number): Point[] =>
      SQUARE.map(([right, down]) => {
        const at = [depth + 0.5, column + right * reach, row + down * reach];
        return [
          SOLID_SIZE[0] / 2 + dot(at, toX),
          SOLID_SIZE[1] / 2 + dot(at, toY),
        ];
      });

    CELLS.forEach(([column, row], cell) => {
      if (dot([depth, column, row], toLayer) === layer) {
        drawing.body += polygon(tile(column, row, 0.5));
        if (depth === 1) {
          const corners = tile(column, row, STICKER_REACH);
          addSticker(drawing, cube[face * 9 + cell], corners);
        }
      }
    });
  });
  return drawing;
}

/** The cube as its solver sees it, in layers from the farthest to the nearest. */
export function drawSolid(
  cube: Cube,
  {move, share}: TurnInProgress = STILL,
): Drawing[] {
  const {kind, follows} = FAMILIES[move.family];
  const [axis] = FACE_AXES[FACES.indexOf(follows)];
  const angle = (move.amount * share * Math.PI) / 2;
  const layers = dot(axis, TO_EYE) > 0 ? [-1, 0, 1] : [1, 0, -1];
  return layers.map(layer =>
    drawLayer(
      cube,
      axis,
      layer,
      TURNED_LAYERS[kind].includes(layer) ? angle : 0,
    ),
  );
}
