export {Review} from './ui/Review';
export {ReviewStatus} from './ui/ReviewStatus';
export {TrainerRow} from './ui/TrainerRow';
