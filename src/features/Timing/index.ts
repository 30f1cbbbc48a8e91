export {useAttempts, type Assignment, type Attempts} from './hooks/useAttempts';
export {useTimer} from './hooks/useTimer';
export {unsavedSlice} from './model';
export {AttemptNotices} from './ui/AttemptNotices';
export {TimerPad} from './ui/TimerPad';
export {TypedTimeDialog} from './ui/TypedTimeDialog';
