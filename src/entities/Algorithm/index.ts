export {useCaseProgressQuery} from './api/progressApi';
export {CaseDiagram} from './ui/CaseDiagram';
