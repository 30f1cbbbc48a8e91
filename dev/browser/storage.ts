import {sqliteStorage} from '../../src/services/sqlite';
import {DatabaseRefused, type SqlStorage} from '../../src/shared/database';

let owned = false;

/** Only one tab can hold the files. A reloading page lets go in a moment. */
function ownFiles(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('turnsplit', {signal: AbortSignal.timeout(2000)}, () => {
        owned = true;
        resolve();
        return new Promise(() => undefined);
      })
      .catch(() => reject(new DatabaseRefused('openElsewhere')));
  });
}

/** The real expo-sqlite. Set `diskFull` in localStorage to make writes fail. */
export const browserStorage: SqlStorage = {
  ...sqliteStorage,
  async open(fileName) {
    if (!owned) {
      await ownFiles();
    }
    const connection = await sqliteStorage.open(fileName);
    return {
      ...connection,
      run: (sql, params) =>
        localStorage.getItem('diskFull')
          ? Promise.reject(new Error('database or disk is full'))
          : connection.run(sql, params),
    };
  },
};
