import {createContext, useContext} from 'react';
import type {Database, ProfileId, Profiles} from '../database';
import type {Services} from '../services';

/** The services, and the profile that the app is running on. */
export interface Runtime {
  services: Services;
  profiles: Profiles;
  profileId: ProfileId;
  database: Database;
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime needs a RuntimeContext above it');
  }
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}
