import {useEffect, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsPremium} from '../../../entities/Account';
import {useRuntime} from '../../../shared/api';
import {useToast} from '../../../shared/ui';
import {useAccountSync} from '../hooks/useAccountSync';
import {SyncContext} from '../hooks/useSync';

interface Props {
  children: ReactNode;
}

function SignedIn({userId, children}: Props & {userId: string}): ReactElement {
  const sync = useAccountSync(userId);
  const toast = useToast();
  const {t} = useTranslation();

  useEffect(() => {
    if (sync.failure === 'signInRequired') {
      toast(t('account.signInFromSettings'));
    }
  }, [sync.failure, toast, t]);

  return <SyncContext value={sync}>{children}</SyncContext>;
}

export function SyncProvider({children}: Props): ReactNode {
  const {profileId} = useRuntime();
  // Read from launch, so that no screen opens locked and then unlocks.
  useIsPremium();
  return profileId === null ? (
    children
  ) : (
    <SignedIn userId={profileId}>{children}</SignedIn>
  );
}
