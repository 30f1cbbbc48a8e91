export {
  ATTEMPTS_A_DAY,
  CHALLENGE_ATTEMPTS,
  type ChallengeAttempt,
} from './attempt';
export {challengeAttemptSchema} from './schema';
export {
  dailySeed,
  readChallengeDay,
  recordAttempt,
  type ChallengeDay,
} from './day';
