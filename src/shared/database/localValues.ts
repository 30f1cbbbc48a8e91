import type {Reader, Transaction} from './database';

/** A small value that neither syncs nor exports. */
export interface LocalKey<Value> {
  name: string;
  /** Whether it holds for the whole device or for one profile. */
  scope: 'device' | 'profile';
  initial: Value;
}

/** What `onCommit` reports, in place of a table, when a value changes. */
export function localTable(name: string): string {
  return `localValues.${name}`;
}

export async function readLocal<Value>(
  reader: Reader,
  key: LocalKey<Value>,
): Promise<Value> {
  const row = await reader.get<{value: string}>(
    'SELECT value FROM localValues WHERE name = ?',
    [key.name],
  );
  return row ? JSON.parse(row.value) : key.initial;
}

export function writeLocal<Value>(
  tx: Transaction,
  key: LocalKey<Value>,
  value: Value,
): Promise<void> {
  return tx.run(
    localTable(key.name),
    'INSERT OR REPLACE INTO localValues (name, value) VALUES (?, ?)',
    [key.name, JSON.stringify(value)],
  );
}
