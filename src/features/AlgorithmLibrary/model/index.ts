export {chooseAlg, removeAlg, restoreAlg, setStatus} from './changes';
export {fitAlg, MOST_ALG_MOVES} from './fitAlg';
