export {
  selectTimerBusy,
  timerBusyChanged,
  timerSlice,
} from './model/timerSlice';
