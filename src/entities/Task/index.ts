export {useTimeout} from './hooks/useTimeout';
export {useTimeSinceShown} from './hooks/useTimeSinceShown';
export {NumberKeys} from './ui/NumberKeys';
export {ResponseButton} from './ui/ResponseButton';
export {PAUSE_MS, TaskFrame} from './ui/TaskFrame';
