import {useCallback} from 'react';
import {
  localTable,
  readLocal,
  writeLocal,
  type Database,
  type LocalKey,
} from '../database';
import {api, fromRuntime, tableTags} from './api';
import {useRuntime, type Runtime} from './runtime';
import {useWrite} from './useWrite';

function holderOf(key: LocalKey<unknown>, runtime: Runtime): Database {
  return key.scope === 'device' ? runtime.profiles.device : runtime.database;
}

export const localValueApi = api.injectEndpoints({
  endpoints: build => ({
    localValue: build.query<unknown, LocalKey<unknown>>({
      queryFn: fromRuntime((runtime, key) =>
        readLocal(holderOf(key, runtime), key),
      ),
      providesTags: (_value, _error, key) => tableTags(localTable(key.name)),
    }),
  }),
});

/** The value, undefined until it is read, and a way to save another. */
export function useLocalValue<Value>(
  key: LocalKey<Value>,
): [Value | undefined, (value: Value) => Promise<boolean>] {
  const write = useWrite(holderOf(key, useRuntime()));
  const {data} = localValueApi.useLocalValueQuery(key);
  const save = useCallback(
    (value: Value) => write(tx => writeLocal(tx, key, value)),
    [write, key],
  );
  return [data as Value | undefined, save];
}
