export {HistoryScreen} from './HistoryScreen';
