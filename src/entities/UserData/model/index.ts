export {USER_DATA_KINDS, type UserDataKind} from './kinds';
