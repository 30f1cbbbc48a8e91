export {SOURCE_TOPICS, SOURCES, type Source} from './sources';
