export {AlgorithmCaseScreen} from './AlgorithmCaseScreen';
