export {
  applyMove,
  applyMoves,
  centresOf,
  isSolved,
  relativeToCentres,
  SOLVED_CUBE,
} from './cube';
export type {Cube} from './cube';
export {colourOf, COLOURS, faceOf, FACES, oppositeFace} from './faces';
export type {Colour, Face} from './faces';
export {allGrips, gripsWithBottom, moveFollowing} from './grips';
export {
  countStm,
  FAMILIES,
  formatMove,
  formatMoves,
  formatTimedMoves,
  invertMove,
  invertMoves,
  isRotation,
  plainMove,
  quarterTurns,
} from './move';
export type {Move, MoveFamily, MoveKind} from './move';
export {NOTATION_LIMITS} from './notation/notationError';
export type {NotationError} from './notation/notationError';
export {movesOf, parseMoves} from './notation/parseMoves';
export {
  areValidPieces,
  CORNER_STICKERS,
  EDGE_STICKERS,
  fromPieces,
  isValidCube,
  permutationParity,
  toPieces,
} from './pieces';
export {stickerDestinations} from './stickers';
