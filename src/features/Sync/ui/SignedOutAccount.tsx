import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRuntime} from '../../../shared/api';
import {Button, Text} from '../../../shared/ui';
import {clearPhone} from '../model';
import {ConfirmedRow} from './ConfirmedRow';

export function SignedOutAccount(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {profiles, services} = useRuntime();
  const hasServer = services.apiUrl !== null;

  return (
    <>
      <Text tone="muted">
        {t(hasServer ? 'account.signedOut' : 'account.localOnly')}
      </Text>
      {hasServer && (
        <Button
          testID="account-sign-in"
          kind="tonal"
          icon="login"
          label={t('titles.SignIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      <ConfirmedRow
        destructive
        testID="clear-phone"
        icon="delete-outline"
        title={t('account.clear')}
        message={t('account.clearMessage')}
        action={() => clearPhone(profiles)}
      />
    </>
  );
}
