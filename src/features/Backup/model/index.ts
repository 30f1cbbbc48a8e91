export {
  BackupRefused,
  FORMAT,
  MAX_FILE_MB,
  VERSION,
  type Refusal,
} from './backup';
export {additionsOf, planImport, type ImportPlan} from './planImport';
export {readBackup, readBackupFile} from './readBackup';
export {runImport, type PhasesOf} from './runImport';
export type {Progress} from './steps';
export {exportFileName, writeExport} from './writeExport';
