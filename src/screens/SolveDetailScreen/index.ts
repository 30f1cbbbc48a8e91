export {SolveDetailScreen} from './SolveDetailScreen';
