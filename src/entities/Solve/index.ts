export {useSolveQuery} from './api/solveApi';
export {useSolveActions} from './hooks/useSolveActions';
export {PenaltyPicker} from './ui/PenaltyPicker';
