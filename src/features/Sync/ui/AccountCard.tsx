import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAccount} from '../../../entities/Account';
import {Card} from '../../../shared/ui';
import {useSync} from '../hooks/useSync';
import {SignedInAccount} from './SignedInAccount';
import {SignedOutAccount} from './SignedOutAccount';

export function AccountCard(): ReactElement {
  const {t} = useTranslation();
  const user = useAccount();
  const sync = useSync();
  return (
    <Card title={t('account.title')} testID="account-card">
      {user === null && <SignedOutAccount />}
      {user && sync && <SignedInAccount user={user} sync={sync} />}
    </Card>
  );
}
