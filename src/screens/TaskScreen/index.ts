export {TaskScreen} from './TaskScreen';
