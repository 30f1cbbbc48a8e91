import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** Whether a cuber is inspecting or solving, so that other work can wait. */
export const timerSlice = createSlice({
  name: 'timer',
  initialState: {busy: false},
  reducers: {
    timerBusyChanged(state, {payload}: PayloadAction<boolean>) {
      state.busy = payload;
    },
  },
  selectors: {selectTimerBusy: state => state.busy},
});

export const {timerBusyChanged} = timerSlice.actions;
export const {selectTimerBusy} = timerSlice.selectors;
