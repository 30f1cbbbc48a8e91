export {startDevApi} from './startDevApi';
