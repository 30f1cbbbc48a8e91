export {
  TimerScreen,
  TimerScreen as ChallengeAttemptScreen,
} from './TimerScreen';
