import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServerCalls} from '../../../entities/Account';
import {requestExport, type User} from '../../../entities/Account/model';
import {useRuntime} from '../../../shared/api';
import {localDateOf} from '../../../shared/lib';
import {Notice, Row} from '../../../shared/ui';
import {useSyncSummaryQuery} from '../api/syncApi';
import {useAccountAction} from '../hooks/useAccountAction';
import type {Sync} from '../hooks/useSync';
import {deleteAccount, signOut} from '../model';
import {ConfirmedRow} from './ConfirmedRow';
import {SyncStatus} from './SyncStatus';

interface Props {
  user: User;
  sync: Sync;
}

export function SignedInAccount({user, sync}: Props): ReactElement {
  const {t} = useTranslation();
  const {profiles, services} = useRuntime();
  const call = useServerCalls();
  const {data: summary} = useSyncSummaryQuery();
  const download = useAccountAction();
  const unsent = summary?.pending ?? 0;

  async function shareExport(): Promise<void> {
    const text = await requestExport(sync.callAsUser);
    const name = `turnsplit-account-${localDateOf(Date.now())}.json`;
    await services.files.share(name, [text]);
  }

  return (
    <>
      <Row icon="account-outline" title={user.email} />
      {summary && <SyncStatus sync={sync} summary={summary} />}
      <Row
        testID="account-export"
        icon="cloud-download-outline"
        title={t('account.export')}
        detail={download.busy ? t('common.loading') : undefined}
        onPress={() => download.run(shareExport)}
      />
      {download.error && <Notice tone="danger" text={download.error} />}
      <ConfirmedRow
        testID="sign-out"
        icon="logout"
        title={t('account.signOut')}
        message={
          unsent > 0
            ? t('account.signOutUnsent', {count: unsent})
            : t('account.signOutMessage')
        }
        action={() => signOut(profiles, services.tokens, call)}
      />
      <ConfirmedRow
        destructive
        testID="delete-account"
        icon="delete-outline"
        title={t('account.delete')}
        message={t('account.deleteMessage', {email: user.email})}
        action={() =>
          deleteAccount(profiles, services.tokens, sync.callAsUser, user.email)
        }
      />
    </>
  );
}
