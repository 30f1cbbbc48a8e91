import {SESSIONS} from '../../../entities/Session/model';
import {SOLVES} from '../../../entities/Solve/model';
import {USER_DATA_KINDS} from '../../../entities/UserData/model';
import type {Reader, RecordKind, SyncedRecord} from '../../../shared/database';
import type {Backup} from './backup';

/** The part of a backup that this profile lacks. */
export interface ImportPlan extends Backup {
  knownSolves: number;
}

/** A deleted row counts as missing, which is how a backup restores it. */
export async function missingRows<Row extends SyncedRecord>(
  reader: Reader,
  {table}: RecordKind,
  rows: readonly Row[],
): Promise<Row[]> {
  const held = await reader.all<{id: string}>(
    `SELECT id FROM ${table}
     WHERE id IN (SELECT value FROM json_each(?)) AND deletedAt IS NULL`,
    [JSON.stringify(rows.map(row => row.id))],
  );
  const heldIds = new Set(held.map(row => row.id));
  return rows.filter(row => !heldIds.has(row.id));
}

export async function planImport(
  reader: Reader,
  backup: Backup,
): Promise<ImportPlan> {
  const solves = await missingRows(reader, SOLVES, backup.solves);
  const inUse = new Set(solves.map(solve => solve.sessionId));
  const wanted = backup.sessions.filter(
    ({id}) => backup.source === 'Turnsplit' || inUse.has(id),
  );
  const others: Backup['others'] = {};
  for (const kind of USER_DATA_KINDS) {
    if (kind.table in backup.others) {
      others[kind.table] = await missingRows(
        reader,
        kind,
        backup.others[kind.table],
      );
    }
  }
  return {
    ...backup,
    sessions: await missingRows(reader, SESSIONS, wanted),
    solves,
    others,
    knownSolves: backup.solves.length - solves.length,
  };
}

/** How many rows a plan adds. */
export function additionsOf(
  plan: ImportPlan,
): Record<'solves' | 'sessions' | 'others' | 'total', number> {
  const solves = plan.solves.length;
  const sessions = plan.sessions.length;
  const others = Object.values(plan.others).flat().length;
  return {solves, sessions, others, total: solves + sessions + others};
}
