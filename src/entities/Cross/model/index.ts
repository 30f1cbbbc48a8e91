export {findCrosses} from './findCrosses';
export {wrongCrossEdges} from './wrongEdges';
