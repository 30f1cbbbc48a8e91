import type {Reader, WriteHook} from '../../../../shared/database';
import {ENTRY_COLUMNS, type Entry, type Place} from './places';
import {rebuild} from './rebuild';
import {staleSpans} from './staleSpans';

interface Member extends Entry {
  sessionId: string;
}

function readMembers(reader: Reader, ids: string): Promise<Member[]> {
  return reader.all(
    `SELECT sessionId, ${ENTRY_COLUMNS} FROM solves
     WHERE id IN (SELECT value FROM json_each(?)) AND deletedAt IS NULL`,
    [ids],
  );
}

function isUnchanged(before: Member, after: Member): boolean {
  return (Object.keys(before) as (keyof Member)[]).every(
    field => before[field] === after[field],
  );
}

/** By session, every place where a solve came, went or changed its result. */
function changedPlaces(
  before: readonly Member[],
  after: readonly Member[],
): Map<string, Place[]> {
  const gone = new Map(before.map(member => [member.id, member]));
  const come: Member[] = [];
  for (const member of after) {
    const was = gone.get(member.id);
    if (was && isUnchanged(was, member)) {
      gone.delete(member.id);
    } else {
      come.push(member);
    }
  }
  const sessions = new Map<string, Place[]>();
  for (const member of [...gone.values(), ...come]) {
    const places = sessions.get(member.sessionId) ?? [];
    places.push(member);
    sessions.set(member.sessionId, places);
  }
  return sessions;
}

/** Keeps the blocks true to the solves, inside the transaction of any write. */
export const keepStats: WriteHook = async (tx, ids, write) => {
  const idList = JSON.stringify(ids);
  const before = await readMembers(tx, idList);
  await write();
  const after = await readMembers(tx, idList);

  for (const [sessionId, places] of changedPlaces(before, after)) {
    for (const span of await staleSpans(tx, sessionId, places)) {
      await rebuild(tx, span);
    }
  }
};
