export {createSession, deleteSession, renameSession} from './changeSessions';
