import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormats} from '../../../shared/i18n';
import {Button, Notice, Row} from '../../../shared/ui';
import type {SyncSummary} from '../api/syncApi';
import type {Sync} from '../hooks/useSync';

interface Props {
  sync: Sync;
  summary: SyncSummary;
}

export function SyncStatus({sync, summary}: Props): ReactElement {
  const {t} = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const {failure, running, syncNow} = sync;
  const {pending, refused, finishedAt} = summary;
  const isSettled = pending === 0 && finishedAt !== null;
  const icon = isSettled ? 'cloud-check-outline' : 'cloud-sync-outline';
  const cause =
    failure === 'unreachable' || failure === 'phoneFailed'
      ? failure
      : 'serverFailed';

  return (
    <>
      <Row
        testID="sync-status"
        icon={failure ? 'cloud-off-outline' : icon}
        title={
          pending === 0
            ? t('account.nothingPending')
            : t('account.pending', {count: pending})
        }
        detail={
          finishedAt === null
            ? t('account.neverSynced')
            : t('account.lastSynced', {when: formats.dateTime(finishedAt)})
        }
      />
      {refused > 0 && (
        <Notice tone="warning" text={t('account.refused', {count: refused})} />
      )}
      {failure === 'signInRequired' ? (
        <Notice
          tone="warning"
          text={t('account.failures.signInRequired')}
          action={{
            label: t('titles.SignIn'),
            onPress: () => navigation.navigate('SignIn'),
            testID: 'account-sign-in',
          }}
        />
      ) : (
        <>
          {failure && (
            <Notice tone="warning" text={t(`account.stalled.${cause}`)} />
          )}
          <Button
            testID="sync-now"
            kind="tonal"
            icon="sync"
            label={t(running ? 'account.syncing' : 'account.syncNow')}
            busy={running}
            onPress={syncNow}
          />
        </>
      )}
    </>
  );
}
