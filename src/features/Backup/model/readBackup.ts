import type {PickedFile} from '../../../shared/services';
import {
  BackupRefused,
  FORMAT,
  refuseIfTooLarge,
  type Backup,
  type Contents,
  type Refusal,
} from './backup';
import {SESSION_KEY} from './csTimerFile';
import {readCsTimer} from './readCsTimer';
import {readOwnExport} from './readOwnExport';
import {runAtOnce, runWithProgress, type Progress, type Steps} from './steps';

function whyNotJson(text: string): Refusal {
  if (text === '') {
    return 'empty';
  }
  if (text.slice(0, 8).includes('{\0')) {
    return 'notUtf8';
  }
  return /^\{\s*("|$)/.test(text) ? 'cutOff' : 'wrongFile';
}

function readContents(text: string): Steps<Contents> {
  let file: Record<string, unknown>;
  try {
    file = JSON.parse(text);
  } catch {
    throw new BackupRefused(whyNotJson(text));
  }
  if (text.startsWith('{')) {
    if (file.format === FORMAT) {
      return readOwnExport(file);
    }
    if (Object.keys(file).some(key => SESSION_KEY.test(key))) {
      return readCsTimer(file, Date.now());
    }
  }
  throw new BackupRefused('wrongFile');
}

function* readInSteps(text: string): Steps<Backup> {
  refuseIfTooLarge(text.length);
  // Trimming also removes a byte order mark.
  const contents = yield* readContents(text.trim());
  contents.solves.sort((a, b) => a.createdAt - b.createdAt);
  return {...contents, isGarbled: text.includes('\ufffd')};
}

/** Reads a Turnsplit or csTimer export, or throws `BackupRefused`. */
export function readBackup(text: string): Backup {
  return runAtOnce(readInSteps(text));
}

export async function readBackupFile(
  file: PickedFile,
  progress: Progress,
): Promise<Backup> {
  refuseIfTooLarge(file.sizeBytes);
  await progress(0);
  const text = await file.readText();
  // iOS reads a file that is not UTF-8 as no text at all.
  if (text === '' && file.sizeBytes > 0) {
    throw new BackupRefused('notUtf8');
  }
  return runWithProgress(readInSteps(text), progress);
}
