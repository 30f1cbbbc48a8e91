export {ScopeStatement} from './ui/ScopeStatement';
