import {keyOfChange, readChange, supersedes, tombstone} from './changes';
import {SYNC_LIMITS, type Change, type PushReply} from './protocol';

/** How far a stamp may lie ahead, since servers' clocks differ a little too. */
const CLOCK_SLACK_MS = 60_000;

export interface Verdict extends Omit<PushReply, 'cursor'> {
  /** What to store: at most one change for each record. */
  accepted: Change[];
}

/** A stamp from the future would beat every edit until then. */
function notAfter(now: number, change: Change): Change {
  const {kind, record} = change;
  if (record.updatedAt <= now + CLOCK_SLACK_MS) {
    return change;
  }
  return record.deletedAt === null
    ? {kind, record: {...record, updatedAt: now}}
    : {kind, record: tombstone(record.id, now)};
}

/** Decides what a server does with each change that a phone has sent. */
export async function judgePush(
  inputs: readonly unknown[],
  now: number,
  findHeld: (changes: readonly Change[]) => Promise<Change[]>,
): Promise<Verdict> {
  const valid: Change[] = [];
  const refused: Verdict['refused'] = [];
  inputs.forEach((input, index) => {
    const change = readChange(input);
    if (typeof change === 'string') {
      refused.push({index, reason: change});
    } else if (JSON.stringify(change).length > SYNC_LIMITS.recordLength) {
      refused.push({index, reason: 'record: Too large'});
    } else {
      valid.push(change);
    }
  });

  const held = new Map(
    (await findHeld(valid)).map(change => [keyOfChange(change), change]),
  );
  const accepted = new Set<string>();
  const notAsSent = new Set<string>();
  for (const sent of valid) {
    const key = keyOfChange(sent);
    const change = notAfter(now, sent);
    if (supersedes(change.record, held.get(key)?.record)) {
      held.set(key, change);
      accepted.add(key);
    }
    if (held.get(key) !== sent) {
      notAsSent.add(key);
    }
  }
  const heldUnder = (keys: Set<string>): Change[] =>
    [...keys].map(key => held.get(key)!);
  return {
    accepted: heldUnder(accepted),
    current: heldUnder(notAsSent),
    refused,
  };
}
