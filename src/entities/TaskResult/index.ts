export {useFigureText} from './hooks/useFigureText';
export {useTaskHistory} from './hooks/useTaskHistory';
export {ScoreTrend} from './ui/ScoreTrend';
export {TaskBadge} from './ui/TaskBadge';
