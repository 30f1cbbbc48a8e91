import {useCallback, useEffect, useRef, useState} from 'react';
import {DatabaseRefused, openProfiles, type Profiles} from '../shared/database';
import type {Services} from '../shared/services';
import {launch, type Launched} from './launch';

export type LaunchFailure = DatabaseRefused['reason'] | 'unreadable';

interface LaunchState {
  launched?: Launched;
  failure?: LaunchFailure;
  /** Counts launches, so that each gets a component tree of its own. */
  round: number;
}

/** Launches the app, and again after a failure or a change of profile. */
export function useLaunch(services: Services): LaunchState & {retry(): void} {
  const profiles = useRef<Profiles>(null);
  const [state, setState] = useState<LaunchState>({round: 0});

  const run = useCallback(async (): Promise<void> => {
    try {
      if (!profiles.current) {
        profiles.current = await openProfiles(services.storage);
        profiles.current.onSwitch(() => {
          // It holds the data of the profile that was just left or erased.
          services.files.discardShared().catch(services.crashReports.record);
          run();
        });
      }
      const launched = await launch(services, profiles.current);
      setState(({round}) => ({launched, round: round + 1}));
    } catch (error) {
      services.crashReports.record(error);
      const failure =
        error instanceof DatabaseRefused ? error.reason : 'unreadable';
      setState(({round}) => ({failure, round}));
    }
  }, [services]);

  useEffect(() => {
    run();
  }, [run]);
  useEffect(() => state.launched?.stop, [state.launched]);

  return {...state, retry: run};
}
