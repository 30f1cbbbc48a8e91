export {PerformanceScreen} from './PerformanceScreen';
