import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {newId} from '../shared/database';
import type {KeepAwake} from '../shared/services';

export const keepAwake: KeepAwake = {
  hold() {
    const tag = newId();
    // The system may refuse, as in battery saving. Timing goes on regardless.
    const held = activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => {
      held.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
    };
  },
};
