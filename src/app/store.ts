import {
  configureStore,
  type EnhancedStore,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {timerSlice} from '../entities/Timer';
import {unsavedSlice} from '../features/Timing';
import {api, type Runtime} from '../shared/api';

const reducer = {
  [api.reducerPath]: api.reducer,
  [timerSlice.reducerPath]: timerSlice.reducer,
  [unsavedSlice.reducerPath]: unsavedSlice.reducer,
};

type AppState = {
  [Key in keyof typeof reducer]: ReturnType<(typeof reducer)[Key]>;
};

export type AppStore = EnhancedStore<AppState> & {
  dispatch: ThunkDispatch<AppState, Runtime, UnknownAction>;
};

/** Each profile gets a new store, so nothing read for one shows in another. */
export function storeFor(runtime: Runtime): AppStore {
  return configureStore({
    reducer,
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: runtime},
        // These walk every cached row on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    // By default, query results would wait for the next frame.
    enhancers: defaults => defaults({autoBatch: {type: 'tick'}}),
  });
}
