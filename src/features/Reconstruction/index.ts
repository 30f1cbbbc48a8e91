export {usePlayer} from './hooks/usePlayer';
export {useReconstruction} from './hooks/useReconstruction';
export {storedPhases, type Reconstruction} from './model';
export {formatTps} from './model/review/figures';
export {readableStart} from './model/review/readableStart';
export {LivePreview} from './ui/LivePreview';
export {ReconstructionCard} from './ui/ReconstructionCard';
export {SolveLoader} from './ui/SolveLoader';
export {SolvePlayer} from './ui/SolvePlayer';
