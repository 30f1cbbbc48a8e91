import {parse, v7} from 'uuid';
import {
  MAX_SESSION_NAME_LENGTH,
  tidySessionName,
} from '../../../entities/Session/model';
import {draftSolve} from '../../../entities/Solve/model';
import {idFromName} from '../../../shared/database';
import {noLosses, type Contents} from './backup';
import {csTimerSessions} from './csTimerFile';
import {readCsTimerSolve, type CsTimerSolve} from './csTimerSolve';
import {cutText} from './cutText';
import {ROWS_A_STEP, type Steps} from './steps';

const PUZZLES = ['333', '333oh'];

interface Identified extends CsTimerSolve {
  id: string;
}

type Dated = Identified & {createdAt: number};

/** Like a new solve's id it sorts by age, so rows in id order are in date order. */
function idOf({identity, startedAt}: CsTimerSolve, repeat: number): string {
  const random = parse(idFromName(`cstimer/${repeat}/${identity}`));
  return v7({msecs: startedAt ?? 0, random});
}

/**
 * Oldest first. A solve with no date takes its neighbour's, and solves of one
 * second are set a millisecond apart, so that they keep the file's order.
 */
function inDateOrder(solves: readonly Identified[], now: number): Dated[] {
  let latest = solves.find(solve => solve.startedAt)?.startedAt ?? now;
  const dated = solves
    .map(solve => ({...solve, createdAt: (latest = solve.startedAt ?? latest)}))
    .sort((a, b) => a.createdAt - b.createdAt);
  for (let at = 1; at < dated.length; at++) {
    dated[at].createdAt = Math.max(
      dated[at].createdAt,
      dated[at - 1].createdAt + 1,
    );
  }
  return dated;
}

/** A session is known by its oldest solve, since its name and number change. */
function addSession(
  contents: Contents,
  name: string,
  solves: readonly Dated[],
): void {
  const [oldest] = solves;
  const sessionId = idFromName(`cstimer/session/${oldest.id}`);
  contents.sessions.push({
    id: sessionId,
    name: cutText(tidySessionName(name), MAX_SESSION_NAME_LENGTH),
    puzzle: '3x3',
    createdAt: oldest.createdAt,
    updatedAt: oldest.createdAt,
    deletedAt: null,
  });
  for (const {id, createdAt, fields} of solves) {
    contents.solves.push({
      ...draftSolve({id, sessionId, source: 'imported', createdAt, ...fields}),
      updatedAt: createdAt,
      deletedAt: null,
    });
  }
}

/** Ids come from the solves themselves, so any later export gives the same. */
export function* readCsTimer(
  file: Record<string, unknown>,
  now: number,
): Steps<Contents> {
  const sessions = csTimerSessions(file);
  const total = sessions.reduce((sum, {entries}) => sum + entries.length, 0);
  const contents: Contents = {
    source: 'csTimer',
    sessions: [],
    solves: [],
    others: {},
    losses: noLosses(),
  };
  const repeats = new Map<string, number>();
  let done = 0;

  for (const {name, puzzle, entries} of sessions) {
    if (!PUZZLES.includes(puzzle)) {
      contents.losses.otherPuzzles += entries.length;
      done += entries.length;
      continue;
    }
    const solves: Identified[] = [];
    for (const entry of entries) {
      const solve = readCsTimerSolve(entry, contents.losses);
      if (solve) {
        const repeat = repeats.get(solve.identity) ?? 0;
        repeats.set(solve.identity, repeat + 1);
        solves.push({
          ...solve,
          id: idOf(solve, repeat),
        });
      }
      if (++done % ROWS_A_STEP === 0) {
        yield done / total;
      }
    }
    if (solves.length > 0) {
      addSession(contents, name, inDateOrder(solves, now));
    }
  }
  return contents;
}
