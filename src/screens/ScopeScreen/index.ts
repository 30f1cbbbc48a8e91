export {ScopeScreen} from './ScopeScreen';
