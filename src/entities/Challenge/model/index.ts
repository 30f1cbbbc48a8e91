export {
  ATTEMPTS_A_DAY,
  CHALLENGE_ATTEMPTS,
  type ChallengeAttempt,
} from './attempt';
export {challengeAttemptSchema} from './schema';
