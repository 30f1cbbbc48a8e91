export {CasePredictorScreen} from './CasePredictorScreen';
