import {v5, v7} from 'uuid';

const NAMESPACE = '7c1e5a52-3b0d-4f6e-9a84-52d1c0b7e3a9';

/** Ids sort by age, which keeps indexes compact and breaks ties in time. */
export function newId(): string {
  return v7();
}

/** The id that every device gives to the row of this name. */
export function idFromName(name: string): string {
  return v5(name, NAMESPACE);
}
