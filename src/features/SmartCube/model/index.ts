export {createConnection} from './connection/createConnection';
export type {CubeConnection, CubeStatus} from './connection/createConnection';
export {PAIRED_CUBE} from './connection/pairedCube';
export {scanForCubes} from './connection/scan';
export type {CubeProblem, KnownCube} from './connection/types';
export {parseMac, type Mac} from './protocols/mac';
export {feedTimer} from './solve/feedTimer';
export {createScrambleGuide} from './solve/scrambleGuide';
export type {Guidance, ScrambleGuide} from './solve/scrambleGuide';
