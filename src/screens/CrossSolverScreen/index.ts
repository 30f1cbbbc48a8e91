export {CrossSolverScreen} from './CrossSolverScreen';
