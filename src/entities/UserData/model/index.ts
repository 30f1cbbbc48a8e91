export {USER_DATA_KINDS} from './kinds';
