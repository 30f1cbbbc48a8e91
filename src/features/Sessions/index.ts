export {SessionPicker} from './ui/SessionPicker';
export type {ChallengeOption} from './ui/SessionsDialog';
