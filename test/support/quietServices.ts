import type {Services} from '../../src/shared/services';
import {memoryStorage} from './memoryDatabase';

/** What a signed-out Timer needs: real SQLite, and a phone that does nothing. */
export function quietServices(changes: Partial<Services> = {}) {
  const nothing = () => undefined;
  return {
    apiUrl: null,
    preferredLanguages: ['en'],
    storage: memoryStorage(),
    speech: {prepare: nothing, say: nothing},
    haptics: {tick: nothing},
    keepAwake: {hold: () => nothing},
    crashReports: {setUser: nothing, record: nothing},
    ...changes,
  } as Services;
}
