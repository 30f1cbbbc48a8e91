export {SourcesScreen} from './SourcesScreen';
