import {createContext, useContext, useSyncExternalStore} from 'react';
import type {CubeConnection, CubeStatus} from '../model';

export const ConnectionContext = createContext<CubeConnection | null>(null);

export function useConnection(): CubeConnection {
  const connection = useContext(ConnectionContext);
  if (!connection) {
    throw new Error('useConnection needs a SmartCubeProvider above it');
  }
  return connection;
}

/** One field at a time, so that a turn redraws only what shows the cube. */
export function useCubeStatus<Field extends keyof CubeStatus>(
  field: Field,
): CubeStatus[Field] {
  const {subscribe, getStatus} = useConnection();
  return useSyncExternalStore(subscribe, () => getStatus()[field]);
}
