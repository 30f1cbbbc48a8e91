import type {ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import {useDispatch, useSelector, useStore} from 'react-redux';
import type {Phase, Solve} from '../../../entities/Solve/model';
import {useRuntime} from '../../../shared/api';
import type {Draft} from '../../../shared/database';
import {lastSolveApi} from '../api/lastSolveApi';
import {
  recordSolve,
  saveFailed,
  solvesSaved,
  solveTimed,
  unsavedSlice,
  type TimedSolve,
} from '../model';

type State = Parameters<typeof unsavedSlice.selectSlice>[0];

export type PhaseReader = (solve: Draft<Solve>) => Phase[] | null;

export interface SolveSaving {
  /** The session's last solve, from the moment that it stops. */
  last: Draft<Solve> | null;
  /** The solves whose write failed. */
  failed: Draft<Solve>[];
  save(timed: TimedSolve): void;
  retry(): void;
}

export function useSolveSaving(
  sessionId: string,
  phasesOf: PhaseReader,
): SolveSaving {
  const {database, services} = useRuntime();
  const store = useStore<State>();
  const dispatch = useDispatch<ThunkDispatch<never, unknown, UnknownAction>>();
  const unsaved = useSelector(unsavedSlice.selectSlice);
  const {stored} = lastSolveApi.useLastSolveQuery(sessionId, {
    selectFromResult: ({currentData}) => ({stored: currentData ?? null}),
  });

  async function writeUnsaved(): Promise<void> {
    const {solves} = unsavedSlice.selectSlice(store.getState());
    try {
      await database.write(async tx => {
        for (const {solve, sessionName} of solves) {
          await recordSolve(tx, {
            solve: {...solve, phases: phasesOf(solve)},
            sessionName,
          });
        }
      });
    } catch (error) {
      services.crashReports.record(error);
      dispatch(saveFailed());
      return;
    }
    // Or the solve before would show until the query has been read again.
    for (const {solve} of solves) {
      dispatch(
        lastSolveApi.util.updateQueryData(
          'lastSolve',
          solve.sessionId,
          () => solve,
        ),
      );
    }
    dispatch(solvesSaved(solves));
  }

  const waiting = unsaved.solves.map(({solve}) => solve);
  return {
    last:
      waiting.filter(solve => solve.sessionId === sessionId).at(-1) ?? stored,
    failed: unsaved.failed ? waiting : [],
    save(timed) {
      dispatch(solveTimed(timed));
      writeUnsaved();
    },
    retry: writeUnsaved,
  };
}
