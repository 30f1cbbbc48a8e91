import {recordAttempt} from '../../../entities/Challenge/model';
import {ensureSession} from '../../../entities/Session/model';
import {readLastSolve, SOLVES, type Solve} from '../../../entities/Solve/model';
import {
  saveRecords,
  type Draft,
  type Transaction,
} from '../../../shared/database';

export interface TimedSolve {
  solve: Draft<Solve>;
  /** For making the session, if it is not there. */
  sessionName: string;
}

/** Safe to repeat, as when a time joins the DNF that inspection saved. */
export async function recordSolve(
  tx: Transaction,
  {solve, sessionName}: TimedSolve,
): Promise<void> {
  await ensureSession(tx, {id: solve.sessionId, name: sessionName});

  // The newest solve is the session's last, even if the clock was set back.
  const last = await readLastSolve(tx, solve.sessionId, tx.now);
  const createdAt = Math.max(solve.createdAt, (last?.createdAt ?? 0) + 1);
  await saveRecords(tx, SOLVES, [{...solve, createdAt}]);

  if (solve.challengeDate !== null && solve.startState === null) {
    await recordAttempt(tx, {
      date: solve.challengeDate,
      solveId: solve.id,
      createdAt,
    });
  }
}
