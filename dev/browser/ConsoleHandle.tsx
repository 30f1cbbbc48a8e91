import {useEffect} from 'react';
import {USER_DATA_KINDS} from '../../src/entities/UserData/model';
import {useRuntime} from '../../src/shared/api';
import {saveRecords, type Reader} from '../../src/shared/database';

declare global {
  interface Window {
    turnsplit: {
      all: Reader['all'];
      save(table: string, rows: {id: string}[]): Promise<void>;
    };
  }
}

/** Puts the open database on `window`, for the console and the browser tests. */
export function ConsoleHandle(): null {
  const {database} = useRuntime();
  useEffect(() => {
    window.turnsplit = {
      all: database.all,
      save(table, rows) {
        const [kind] = USER_DATA_KINDS.filter(known => known.table === table);
        return database.write(tx => saveRecords(tx, kind, rows));
      },
    };
  }, [database]);
  return null;
}
