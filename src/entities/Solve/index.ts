export {useSolveQuery} from './api/solveApi';
export {useSolveActions} from './hooks/useSolveActions';
export {useTimerState} from './hooks/useTimerState';
export {PenaltyPicker} from './ui/PenaltyPicker';
