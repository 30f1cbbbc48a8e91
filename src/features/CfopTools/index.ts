export {useCrossColour} from './hooks/useCrossColour';
export {CrossColourPicker} from './ui/CrossColourPicker';
export {CrossSolutions} from './ui/CrossSolutions';
export {PredictedCases} from './ui/PredictedCases';
export {WrongCross} from './ui/WrongCross';
