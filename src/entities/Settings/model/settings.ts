import {
  idFromName,
  saveRecords,
  selectRecords,
  SYNCED_COLUMNS,
  type Reader,
  type RecordKind,
  type SyncedRecord,
  type Transaction,
} from '../../../shared/database';
import type {Language} from '../../../shared/i18n/languages';
import type {InputSource} from '../../Solve/model';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export const MAX_HOLD_MS = 1000;

export interface Settings {
  /** Null follows the phone. */
  language: Language | null;
  inspection: boolean;
  voicePrompts: boolean;
  holdMs: number;
  hideTime: boolean;
  inputSource: InputSource;
  theme: (typeof THEME_CHOICES)[number];
  /** HH:mm, or null for no reminder. */
  reminderTime: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  language: null,
  inspection: true,
  voicePrompts: true,
  holdMs: 300,
  hideTime: false,
  inputSource: 'screen',
  theme: 'system',
  reminderTime: null,
};

/** A row for each setting, so that two devices can each change another. */
export interface Setting extends SyncedRecord {
  name: keyof Settings;
  value: Settings[keyof Settings];
}

export const SETTINGS: RecordKind<Setting> = {
  table: 'settings',
  columns: {...SYNCED_COLUMNS, name: 'plain', value: 'json'},
};

/** Only the settings that the user has changed. */
export async function readSettings(reader: Reader): Promise<Partial<Settings>> {
  const rows = await selectRecords(reader, SETTINGS);
  return Object.fromEntries(rows.map(row => [row.name, row.value]));
}

export function saveSetting<Name extends keyof Settings>(
  tx: Transaction,
  name: Name,
  value: Settings[Name],
): Promise<void> {
  const id = idFromName(`setting/${name}`);
  return saveRecords(tx, SETTINGS, [{id, name, value}]);
}
