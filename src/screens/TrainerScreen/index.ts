export {TrainerScreen} from './TrainerScreen';
