export {freshScramble, scrambleFromSeed} from './scramble';
export {createScrambleSupply} from './supply';
