export {directionOf, drawAngleItems, FAN_LINES} from './items';
export type {AngleItem} from './items';
export {scoreAngles} from './score';
export type {AngleAnswer} from './score';
