export {useMovesInput, type MovesInput} from './hooks/useMovesInput';
export {useNotationError} from './hooks/useNotationError';
export {
  addSticker,
  CELLS,
  polygon,
  SQUARE,
  STICKER_REACH,
  type Drawing,
  type Point,
} from './model/picture/drawing';
export {CubeNet} from './ui/CubeNet';
export {CubePicture} from './ui/CubePicture';
export {CubeView} from './ui/CubeView';
export {MoveKeypad} from './ui/MoveKeypad';
export {MovesField} from './ui/MovesField';
export {Sticker} from './ui/Sticker';
export {ScrambleText} from './ui/ScrambleText';
