export {CHALLENGE_ATTEMPTS} from './attempt';
export {challengeAttemptSchema} from './schema';
export {
  dailySeed,
  readChallengeDay,
  recordAttempt,
  type ChallengeDay,
} from './day';
