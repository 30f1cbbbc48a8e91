import {FAMILIES} from '../move';
import type {MoveFamily} from '../move';

export type Role = 'move' | 'blank' | 'prime' | 'digit' | 'open' | 'boundary';

const SPACES = ' \t\n\r\u00a0\u2002\u2003\u2009\u202f\u2028\u2029\u3000';
const INVISIBLE = '\u200b\u200c\u200d\u200e\u200f\u2060\ufeff';
const PAUSE_AND_REGRIP_MARKS = '.…·•・↑↓';

/** A phone keyboard capitalises the rotation that opens a solve. */
export const FAMILY_OF_LETTER: Readonly<Record<string, MoveFamily>> = {
  ...Object.fromEntries(Object.keys(FAMILIES).map(name => [name, name])),
  X: 'x',
  Y: 'y',
  Z: 'z',
};

export const CLOSERS_OF: Readonly<Record<string, string>> = {
  '(': ')）',
  '（': ')）',
  '[': ']',
  '{': '}',
};

const CHARACTERS: Record<Role, string> = {
  move: Object.keys(FAMILY_OF_LETTER).join(''),
  blank: SPACES + INVISIBLE + PAUSE_AND_REGRIP_MARKS,
  prime: "'’‘′ʼ`´＇",
  digit: '0123456789',
  open: Object.keys(CLOSERS_OF).join(''),
  boundary: `${Object.values(CLOSERS_OF).join('')},:`,
};

export const ROLE_OF: ReadonlyMap<string, Role> = new Map(
  (Object.keys(CHARACTERS) as Role[]).flatMap(role =>
    CHARACTERS[role].split('').map(character => [character, role] as const),
  ),
);
