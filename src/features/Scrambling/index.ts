export {useScrambles} from './hooks/useScrambles';
export {freshScramble, scrambleFromSeed} from './model';
