export {TowerOfLondon} from './ui/TowerOfLondon';
