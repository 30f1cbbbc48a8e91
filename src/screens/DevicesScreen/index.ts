export {DevicesScreen} from './DevicesScreen';
