export {findCrosses} from './findCrosses';
export type {Crosses} from './findCrosses';
export {wrongCrossEdges} from './wrongEdges';
