import {api, fromRuntime, tableTags} from '../../../shared/api';
import {
  DEFAULT_SETTINGS,
  readSettings,
  SETTINGS,
  type Settings,
} from '../model';

export const settingsApi = api.injectEndpoints({
  endpoints: build => ({
    settings: build.query<Settings, void>({
      // What an account has not set stays as it was before signing in.
      queryFn: fromRuntime(async ({database, profiles, profileId}) => ({
        ...DEFAULT_SETTINGS,
        ...(profileId !== null && (await readSettings(profiles.device))),
        ...(await readSettings(database)),
      })),
      providesTags: tableTags(SETTINGS.table),
    }),
  }),
});
