import {createContext, useContext} from 'react';
import type {CallServer} from '../../../entities/Account/model';
import type {SyncState} from '../model';

export interface Sync extends SyncState {
  callAsUser: CallServer;
  /** Also sends again what the server has refused. */
  syncNow(): void;
}

export const SyncContext = createContext<Sync | null>(null);

/** Null while nobody is signed in. */
export function useSync(): Sync | null {
  return useContext(SyncContext);
}
