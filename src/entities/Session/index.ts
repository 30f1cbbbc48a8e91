export {useCurrentSession} from './hooks/useCurrentSession';
