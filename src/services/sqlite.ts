import {deleteDatabaseAsync, openDatabaseAsync} from 'expo-sqlite';
import type {SqlStorage} from '../shared/database';

export const sqliteStorage: SqlStorage = {
  async open(fileName) {
    const file = await openDatabaseAsync(fileName);
    return {
      exec: sql => file.execAsync(sql),
      async run(sql, params) {
        await file.runAsync(sql, [...params]);
      },
      all: (sql, params) => file.getAllAsync(sql, [...params]),
      close: () => file.closeAsync(),
    };
  },
  remove: fileName => deleteDatabaseAsync(fileName),
};
