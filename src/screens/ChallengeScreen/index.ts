export {ChallengeScreen} from './ChallengeScreen';
