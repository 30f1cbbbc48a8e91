import {FIRST_SESSION_ID} from '../../src/entities/Session/model';
import type {Solve} from '../../src/entities/Solve/model';
import {tombstone, type Change} from '../../src/features/Sync/model';
import {idFromName, newId} from '../../src/shared/database';
import {sampleSolve, sampleSolves} from '../support/sampleSolves';

export const MINUTE = 60_000;
export const YEAR = 365 * 24 * 60 * MINUTE;
export const START = Date.UTC(2025, 0, 1);

export const newSolve = (fields: Partial<Solve> = {}) =>
  sampleSolve(0, {id: newId(), updatedAt: START, ...fields});

function changeOf(kind: string, fields: object): Change {
  const record = {id: newId(), updatedAt: START, deletedAt: null, ...fields};
  return {kind, record};
}

export const solveChange = (fields: Partial<Solve> = {}) =>
  changeOf('solves', newSolve(fields));

export const solveChanges = (count: number) =>
  sampleSolves(count).map(({timeMs, createdAt}) =>
    solveChange({timeMs, createdAt}),
  );

export const deletionOf = ({kind, record}: Change, at: number): Change => ({
  kind,
  record: tombstone(record.id, at),
});

export const firstSessionChange = () =>
  changeOf('sessions', {
    id: FIRST_SESSION_ID,
    name: 'Practice',
    puzzle: '3x3',
    createdAt: START,
  });

export function oneChangeOfEachKind(): Change[] {
  const solve = solveChange({
    comment: 'PLL skip 🎉 "schön"',
    source: 'smartcube',
    moves: "R@0 U@120 R'@250",
    phases: [{name: 'cross', startMs: 0, endMs: 250, stmCount: 3}],
    incomplete: true,
  });
  return [
    changeOf('settings', {
      id: idFromName('setting/holdMs'),
      name: 'holdMs',
      value: 550,
    }),
    firstSessionChange(),
    solve,
    changeOf('challengeAttempts', {
      date: '2025-01-01',
      solveId: solve.record.id,
      attemptNo: 1,
      createdAt: START,
    }),
    changeOf('userAlgs', {
      caseId: 'oll-27',
      alg: "R U R' U R U2 R'",
      status: 'learning',
      isPrimary: true,
    }),
    changeOf('reviewCards', {
      caseId: 'oll-27',
      ease: 2.35,
      intervalDays: 6,
      reps: 2,
      dueDate: '2025-01-07',
      lastGrade: 'hard',
    }),
    changeOf('taskResults', {
      task: 'angle',
      score: 1300 / 15,
      metrics: {correct: 13, meanResponseMs: 2100.5},
      durationMs: 45000,
      createdAt: START,
    }),
  ];
}
