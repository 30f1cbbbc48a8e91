import {z} from 'zod';
import type {Session} from '../../../entities/Session/model';
import type {Solve} from '../../../entities/Solve/model';
import {USER_DATA_KINDS} from '../../../entities/UserData/model';
import type {SyncedRecord} from '../../../shared/database';
import {BackupRefused, noLosses, VERSION, type Contents} from './backup';
import {ROWS_A_STEP, type Steps} from './steps';

const envelopeSchema = z.object({
  version: z.literal(VERSION),
  records: z.record(z.string(), z.array(z.unknown())),
});

/** Solves whose session is not in the file would otherwise show nowhere. */
function withMissingSessions(
  sessions: Session[],
  solves: readonly Solve[],
): Session[] {
  const byId = new Map(sessions.map(session => [session.id, session]));
  for (const {sessionId: id, createdAt} of solves) {
    if (!byId.has(id)) {
      byId.set(id, {
        id,
        name: 'Turnsplit',
        puzzle: '3x3',
        createdAt,
        updatedAt: 0,
        deletedAt: null,
      });
    }
  }
  return [...byId.values()];
}

/** Only the user's own rows are read, so a file can't grant premium. */
export function* readOwnExport(file: Record<string, unknown>): Steps<Contents> {
  if (typeof file.version === 'number' && file.version > VERSION) {
    throw new BackupRefused('newerVersion');
  }
  const {data: envelope} = envelopeSchema.safeParse(file);
  if (!envelope) {
    throw new BackupRefused('cutOff');
  }
  const lists = Object.entries(envelope.records);
  const total = lists.reduce((sum, [, rows]) => sum + rows.length, 0);
  const records: Record<string, SyncedRecord[]> = {};
  const losses = noLosses();
  let done = 0;

  for (const [table, rows] of lists) {
    const kind = USER_DATA_KINDS.find(known => known.table === table);
    if (!kind) {
      losses.unreadable += rows.length;
      continue;
    }
    const byId = new Map<string, SyncedRecord>();
    for (const row of rows) {
      const {data: record} = kind.schema.safeParse(row);
      if (!record) {
        losses.unreadable++;
      } else if (record.deletedAt === null) {
        byId.set(record.id, record);
      }
      if (++done % ROWS_A_STEP === 0) {
        yield done / total;
      }
    }
    records[table] = [...byId.values()];
  }

  const {sessions = [], solves = [], ...others} = records;
  return {
    source: 'Turnsplit',
    sessions: withMissingSessions(sessions as Session[], solves as Solve[]),
    solves: solves as Solve[],
    others,
    losses,
  };
}
