export {useChallengeDayQuery} from './api/challengeApi';
