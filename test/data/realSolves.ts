import {readFileSync} from 'node:fs';
import {dataPath} from './dataPath';

export const REAL_SOLVES_FOLDER = dataPath('reconstructions');

export function readRealSolves(name: 'typed' | 'unsolved' | 'smart') {
  return readFileSync(`${REAL_SOLVES_FOLDER}/${name}.jsonl`, 'utf8')
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}
