export {MicrophoneNotice} from './ui/MicrophoneNotice';
export {StackTimerCalibration} from './ui/StackTimerCalibration';
export {StackTimerInput} from './ui/StackTimerInput';
