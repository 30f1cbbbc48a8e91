export {
  chooseSession,
  CHOSEN_SESSION,
  readCurrentSession,
} from './currentSession';
export {ensureSession} from './ensureSession';
export {sessionSchema, tidySessionName, typedSessionNameSchema} from './schema';
export {
  CHALLENGE_SESSION_ID,
  FIRST_SESSION_ID,
  MAX_SESSION_NAME_LENGTH,
  SESSIONS,
  type NamedSession,
  type Session,
} from './session';
