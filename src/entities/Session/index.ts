export {sessionApi, useSessionsQuery} from './api/sessionApi';
export {useCurrentSession} from './hooks/useCurrentSession';
