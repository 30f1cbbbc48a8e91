export {useCrossColour} from './hooks/useCrossColour';
export {CrossSolutions} from './ui/CrossSolutions';
export {PredictedCases} from './ui/PredictedCases';
export {ScrambleForm} from './ui/ScrambleForm';
export {WrongCross} from './ui/WrongCross';
