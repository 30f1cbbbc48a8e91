export {LineChart} from './LineChart';
