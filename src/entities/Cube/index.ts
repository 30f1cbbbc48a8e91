export {useMovesInput, type MovesInput} from './hooks/useMovesInput';
export {useNotationError} from './hooks/useNotationError';
export {CubeNet} from './ui/CubeNet';
export {CubeView} from './ui/CubeView';
export {MoveKeypad} from './ui/MoveKeypad';
export {MovesField} from './ui/MovesField';
export {Sticker} from './ui/Sticker';
