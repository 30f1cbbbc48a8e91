import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {Database, Transaction} from '../database';
import {useToast} from '../ui';
import {useRuntime} from './runtime';

/** Resolves to whether the change was saved. */
export type Write = (
  work: (tx: Transaction) => Promise<unknown>,
) => Promise<boolean>;

/** Runs a transaction, on the active profile by default, and shows a failure. */
export function useWrite(other?: Database): Write {
  const {database, services} = useRuntime();
  const toast = useToast();
  const {t} = useTranslation();

  return useCallback(
    async work => {
      try {
        await (other ?? database).write(work);
        return true;
      } catch (error) {
        services.crashReports.record(error);
        toast(t('common.saveFailed'));
        return false;
      }
    },
    [other, database, services, toast, t],
  );
}
