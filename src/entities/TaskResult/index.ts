export {useFigureText} from './hooks/useFigureText';
export {useTaskHistory} from './hooks/useTaskHistory';
export {ScoreTrend} from './ui/ScoreTrend';
export {TaskHeading} from './ui/TaskHeading';
