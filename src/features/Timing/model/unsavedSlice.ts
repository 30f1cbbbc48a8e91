import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {TimedSolve} from './recordSolve';

interface Unsaved {
  solves: TimedSolve[];
  failed: boolean;
}

const initialState: Unsaved = {solves: [], failed: false};

/** Solves between the stop and the disk. They outlive the screen that timed them. */
export const unsavedSlice = createSlice({
  name: 'unsaved',
  initialState,
  reducers: {
    solveTimed(state, {payload}: PayloadAction<TimedSolve>) {
      const others = state.solves.filter(
        ({solve}) => solve.id !== payload.solve.id,
      );
      state.solves = [...others, payload];
    },
    solvesSaved(state, {payload}: PayloadAction<TimedSolve[]>) {
      state.failed = false;
      state.solves = state.solves.filter(({solve: {id, timeMs}}) =>
        payload.every(({solve}) => solve.id !== id || solve.timeMs !== timeMs),
      );
    },
    saveFailed(state) {
      state.failed = state.solves.length > 0;
    },
  },
});

export const {solveTimed, solvesSaved, saveFailed} = unsavedSlice.actions;
