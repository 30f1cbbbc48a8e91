export {MemoryMatch} from './ui/MemoryMatch';
