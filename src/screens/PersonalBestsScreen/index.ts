export {PersonalBestsScreen} from './PersonalBestsScreen';
