export {scrambleFromSeed} from './scramble';
export {createScrambleSupply} from './supply';
