import {sessionApi} from '../entities/Session';
import {settingsApi} from '../entities/Settings';
import {ONBOARDED} from '../entities/Settings/model';
import {api, localValueApi, tableTags, type Runtime} from '../shared/api';
import type {Profiles} from '../shared/database';
import type {Services} from '../shared/services';
import {storeFor, type AppStore} from './store';

export interface Launched {
  runtime: Runtime;
  store: AppStore;
  stop(): void;
}

/** Opens the active profile and reads what the first screen depends on. */
export async function launch(
  services: Services,
  profiles: Profiles,
): Promise<Launched> {
  const profileId = await profiles.active();
  const database = await profiles.open(profileId);
  const runtime: Runtime = {services, profiles, profileId, database};
  const store = storeFor(runtime);
  services.crashReports.setUser(profileId);

  await Promise.all([
    store.dispatch(settingsApi.endpoints.settings.initiate()).unwrap(),
    store
      .dispatch(localValueApi.endpoints.localValue.initiate(ONBOARDED))
      .unwrap(),
    store.dispatch(sessionApi.endpoints.currentSession.initiate()).unwrap(),
  ]);

  const stops = [...new Set([database, profiles.device])].map(file =>
    file.onCommit(tables =>
      store.dispatch(api.util.invalidateTags(tableTags(...tables))),
    ),
  );
  return {runtime, store, stop: () => stops.forEach(stop => stop())};
}
