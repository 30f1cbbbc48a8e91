import type {ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useWrite} from '../../../shared/api';
import {settingsApi} from '../api/settingsApi';
import {DEFAULT_SETTINGS, saveSetting, type Settings} from '../model';

type ChangeSetting = <Name extends keyof Settings>(
  name: Name,
  value: Settings[Name],
) => Promise<boolean>;

const selectQuery = settingsApi.endpoints.settings.select();
type State = Parameters<typeof selectQuery>[0];

/** The app reads the settings before its first screen, and keeps them fresh. */
export function useSettings(): Settings {
  return useSelector(
    (state: State) => selectQuery(state).data ?? DEFAULT_SETTINGS,
  );
}

/** A change shows at once, and goes back if it can't be saved. */
export function useChangeSetting(): ChangeSetting {
  const dispatch = useDispatch<ThunkDispatch<State, unknown, UnknownAction>>();
  const write = useWrite();

  return useCallback(
    async (name, value) => {
      const shown = dispatch(
        settingsApi.util.updateQueryData('settings', undefined, settings => {
          settings[name] = value;
        }),
      );
      const saved = await write(tx => saveSetting(tx, name, value));
      if (!saved) {
        shown.undo();
      }
      return saved;
    },
    [dispatch, write],
  );
}
