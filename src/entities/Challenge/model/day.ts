import {
  findRecord,
  newId,
  saveRecords,
  selectRecords,
  type Reader,
  type Transaction,
} from '../../../shared/database';
import type {LocalDate} from '../../../shared/lib';
import {effectiveMs, SOLVES, type Solve} from '../../Solve/model';
import {
  ATTEMPTS_A_DAY,
  CHALLENGE_ATTEMPTS,
  type ChallengeAttempt,
} from './attempt';
import {streakOf} from './streak';

export interface ChallengeDay {
  /** The solve of each attempt that counts, or null where it was deleted. */
  attempts: (Solve | null)[];
  attemptsLeft: number;
  bestMs: number | null;
  streak: number;
}

/** 2027-01-07 is 20270107. */
export function dailySeed(date: LocalDate): number {
  return Number(date.replaceAll('-', ''));
}

function attemptsOn(
  reader: Reader,
  date: LocalDate,
): Promise<ChallengeAttempt[]> {
  return selectRecords(
    reader,
    CHALLENGE_ATTEMPTS,
    'WHERE date = ? AND deletedAt IS NULL ORDER BY createdAt, id',
    [date],
  );
}

/** Uses up an attempt for this solve, unless it has used one already. */
export async function recordAttempt(
  tx: Transaction,
  attempt: Pick<ChallengeAttempt, 'date' | 'solveId' | 'createdAt'>,
): Promise<void> {
  const made = await attemptsOn(tx, attempt.date);
  if (made.every(({solveId}) => solveId !== attempt.solveId)) {
    const attemptNo = Math.min(made.length + 1, ATTEMPTS_A_DAY);
    await saveRecords(tx, CHALLENGE_ATTEMPTS, [
      {...attempt, id: newId(), attemptNo},
    ]);
  }
}

/** Devices that were offline can exceed the limit; the earliest attempts count. */
export async function readChallengeDay(
  reader: Reader,
  today: LocalDate,
): Promise<ChallengeDay> {
  const counted = (await attemptsOn(reader, today)).slice(0, ATTEMPTS_A_DAY);
  const attempts = await Promise.all(
    counted.map(({solveId}) => findRecord(reader, SOLVES, solveId)),
  );
  const times = attempts.flatMap(solve =>
    solve?.startState === null ? effectiveMs(solve) : [],
  );
  const days = await reader.all<{date: LocalDate}>(
    'SELECT DISTINCT date FROM challengeAttempts WHERE deletedAt IS NULL',
  );
  return {
    attempts,
    attemptsLeft: ATTEMPTS_A_DAY - attempts.length,
    bestMs: times.length > 0 ? Math.min(...times) : null,
    streak: streakOf(new Set(days.map(({date}) => date)), today),
  };
}
