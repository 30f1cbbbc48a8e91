export {ChallengeAttemptScreen} from './ChallengeAttemptScreen';
export {TimerScreen} from './TimerScreen';
