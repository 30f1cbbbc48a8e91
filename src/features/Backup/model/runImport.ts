import type {Phase, Solve} from '../../../entities/Solve/model';
import {USER_DATA_KINDS} from '../../../entities/UserData/model';
import {
  queueRecords,
  saveRecords,
  storeRecords,
  type Database,
  type SyncedRecord,
} from '../../../shared/database';
import {additionsOf, missingRows, type ImportPlan} from './planImport';
import type {Progress} from './steps';

const ROWS_A_WRITE = 1000;

export type PhasesOf = (solve: Solve & {moves: string}) => Phase[] | null;

interface Options {
  phasesOf: PhasesOf;
  /**
   * An account's rows are stamped now, to outrank the server's record of their
   * deletion. Others keep their dates, and so yield to later edits in a merge.
   */
  isAccount: boolean;
  progress: Progress;
}

function lacksPhases(solve: Solve): solve is Solve & {moves: string} {
  return solve.moves !== null && solve.phases === null && !solve.incomplete;
}

/** Adds all of a plan in one transaction, or throws and adds nothing. */
export async function runImport(
  database: Database,
  plan: ImportPlan,
  {phasesOf, isAccount, progress}: Options,
): Promise<void> {
  const total =
    additionsOf(plan).total + plan.solves.filter(lacksPhases).length;
  let done = 0;

  const solves: Solve[] = [];
  for (const solve of plan.solves) {
    if (lacksPhases(solve)) {
      solves.push({...solve, phases: phasesOf(solve)});
      await progress(++done / total);
    } else {
      solves.push(solve);
    }
  }

  const records: Record<string, SyncedRecord[] | undefined> = {
    ...plan.others,
    sessions: plan.sessions,
    solves,
  };
  await database.write(async tx => {
    for (const kind of USER_DATA_KINDS) {
      const planned = records[kind.table] ?? [];
      for (let from = 0; from < planned.length; from += ROWS_A_WRITE) {
        const batch = planned.slice(from, from + ROWS_A_WRITE);
        // A sync may have brought some since the plan was made.
        const rows = await missingRows(tx, kind, batch);
        if (isAccount) {
          await saveRecords(tx, kind, rows);
        } else {
          await storeRecords(tx, kind, rows);
          await queueRecords(
            tx,
            kind,
            rows.map(row => row.id),
          );
        }
        done += batch.length;
        await progress(done / total);
      }
    }
  });
}
