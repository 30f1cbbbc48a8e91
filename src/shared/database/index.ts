export {
  DatabaseRefused,
  type SqlConnection,
  type SqlParams,
  type SqlStorage,
} from './connection';
export {
  openDatabase,
  type Database,
  type Reader,
  type Transaction,
} from './database';
export {idFromName, newId} from './ids';
export {localTable, readLocal, writeLocal, type LocalKey} from './localValues';
export {openProfiles, type ProfileId, type Profiles} from './profiles';
export {findRecord, selectRecords} from './readRecords';
export {
  SYNCED_COLUMNS,
  type Draft,
  type RecordKind,
  type SyncedRecord,
  type WriteHook,
} from './recordKind';
export {momentSchema, syncedRecordSchema} from './recordSchema';
export {
  editRecord,
  purgeRecords,
  queueRecords,
  saveRecords,
  storeRecords,
} from './writeRecords';
