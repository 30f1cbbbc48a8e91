export {useScrambles} from './hooks/useScrambles';
export {scrambleFromSeed} from './model';
