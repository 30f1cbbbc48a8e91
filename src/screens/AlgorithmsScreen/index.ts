export {AlgorithmsScreen} from './AlgorithmsScreen';
