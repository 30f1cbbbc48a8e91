export {LineAngle} from './ui/LineAngle';
