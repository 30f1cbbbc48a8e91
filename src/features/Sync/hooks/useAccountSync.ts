import {useContext, useEffect, useMemo, useState} from 'react';
import {I18nContext} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useServerCalls} from '../../../entities/Account';
import {
  createUserCalls,
  PURCHASE,
  rememberAccount,
  submitPurchase,
} from '../../../entities/Account/model';
import {selectTimerBusy} from '../../../entities/Timer';
import {useRuntime} from '../../../shared/api';
import {localTable} from '../../../shared/database';
import {onAppActiveChange} from '../../../shared/ui';
import {
  createScheduler,
  retryRefused,
  syncOnce,
  type SyncState,
} from '../model';
import type {Sync} from './useSync';

/** Keeps the active profile in step with the server while it is mounted. */
export function useAccountSync(userId: string): Sync {
  const {database, profiles, services} = useRuntime();
  const {i18n} = useContext(I18nContext);
  const call = useServerCalls();
  const isSolving = useSelector(selectTimerBusy);
  const [state, setState] = useState<SyncState>({
    running: false,
    failure: null,
  });

  // A change of profile remounts the app, so these are made once.
  const [{scheduler, controls}] = useState(() => {
    let resendRefused = true;
    const callAsUser = createUserCalls({
      call,
      userId,
      tokenStore: services.tokens,
      onUser: user => rememberAccount(profiles, user),
    });
    const created = createScheduler({
      async sync(signal) {
        if (resendRefused) {
          resendRefused = false;
          await database.write(retryRefused);
        }
        const restoredName = i18n.t('account.restoredSession');
        await syncOnce({database, call: callAsUser, restoredName, signal});
        if (!signal.aborted) {
          await submitPurchase(profiles, callAsUser);
        }
      },
      onState: setState,
      report: error => services.crashReports.record(error),
    });
    function syncNow(): void {
      resendRefused = true;
      created.syncNow();
    }
    return {scheduler: created, controls: {callAsUser, syncNow}};
  });

  useEffect(() => {
    if (isSolving) {
      return undefined;
    }
    scheduler.resume();
    return scheduler.pause;
  }, [scheduler, isSolving]);

  useEffect(() => {
    const syncAfter = (table: string) => (tables: ReadonlySet<string>) => {
      if (tables.has(table)) {
        scheduler.changed();
      }
    };
    const stops = [
      database.onCommit(syncAfter('outbox')),
      profiles.device.onCommit(syncAfter(localTable(PURCHASE.name))),
      services.network.onReconnect(scheduler.syncNow),
      onAppActiveChange(scheduler.syncNow),
    ];
    return () => stops.forEach(stop => stop());
  }, [scheduler, database, profiles, services]);

  return useMemo(() => ({...state, ...controls}), [state, controls]);
}
