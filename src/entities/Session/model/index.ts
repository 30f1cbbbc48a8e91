export {ensureSession} from './ensureSession';
export {sessionSchema} from './schema';
export {
  CHALLENGE_SESSION_ID,
  FIRST_SESSION_ID,
  MAX_SESSION_NAME_LENGTH,
  SESSIONS,
  type Session,
} from './session';
