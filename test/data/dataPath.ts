import {resolve} from 'node:path';

/** A file in the folder of real solves, captures and recordings. */
export function dataPath(...parts: string[]): string {
  return resolve(process.env.DATA_DIR ?? '../shared/data', ...parts);
}
