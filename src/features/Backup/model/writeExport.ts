import {USER_DATA_KINDS} from '../../../entities/UserData/model';
import {
  selectRecords,
  type Reader,
  type SyncedRecord,
} from '../../../shared/database';
import {localDateOf} from '../../../shared/lib';
import {FORMAT, VERSION} from './backup';

const ROWS_A_PART = 1000;

export function exportFileName(now: number): string {
  return `turnsplit-${localDateOf(now)}.json`;
}

/** All of a profile's data as JSON, in parts, so that no one string is huge. */
export async function writeExport(
  reader: Reader,
  now: number,
): Promise<string[]> {
  const parts = [
    `{"format":"${FORMAT}","version":${VERSION},"exportedAt":${now},"records":{`,
  ];
  for (const [at, kind] of USER_DATA_KINDS.entries()) {
    parts.push(`${at > 0 ? ',' : ''}\n"${kind.table}":[`);
    let lastId = '';
    let rows: SyncedRecord[];
    do {
      rows = await selectRecords(
        reader,
        kind,
        'WHERE id > ? AND deletedAt IS NULL ORDER BY id LIMIT ?',
        [lastId, ROWS_A_PART],
      );
      if (rows.length > 0) {
        parts.push((lastId && ',') + JSON.stringify(rows).slice(1, -1));
        lastId = rows[rows.length - 1].id;
      }
    } while (rows.length === ROWS_A_PART);
    parts.push(']');
  }
  parts.push('\n}}\n');
  return parts;
}
