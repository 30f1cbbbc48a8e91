import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isWholeCode, SIGN_IN_CODE} from '../../../entities/Account/model';
import {Button, Card, Screen, TextField} from '../../../shared/ui';
import type {SignIn} from '../hooks/useSignIn';
import {useStyles} from '../styles';
import {StepIntro} from './StepIntro';

interface Props {
  signIn: SignIn;
  email: string;
  isResent: boolean;
}

export function CodeStep({signIn, email, isResent}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const [code, setCode] = useState('');
  const submit = (): void => signIn.checkCode(email, code);

  function onType(text: string): void {
    setCode(text);
    signIn.clearError();
    if (isWholeCode(text)) {
      signIn.checkCode(email, text);
    }
  }

  return (
    <Screen>
      <StepIntro
        icon="email-outline"
        title={t('signIn.codeTitle')}
        message={t(isResent ? 'signIn.codeResent' : 'signIn.codeSent', {email})}
      />
      <Card>
        <TextField
          testID="sign-in-code"
          label={t('signIn.code', SIGN_IN_CODE)}
          hint={t('signIn.codeHint', SIGN_IN_CODE)}
          value={code}
          error={signIn.error}
          onChangeText={onType}
          onSubmitEditing={submit}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          mono
          style={styles.code}
        />
        <Button
          label={t('titles.SignIn')}
          busy={signIn.busy}
          onPress={submit}
        />
      </Card>
      <Button
        testID="sign-in-resend"
        kind="plain"
        label={t('signIn.resend')}
        disabled={signIn.busy}
        onPress={() => signIn.sendCode(email)}
      />
      <Button
        kind="plain"
        label={t('signIn.changeEmail')}
        disabled={signIn.busy}
        onPress={() => signIn.changeEmail(email)}
      />
    </Screen>
  );
}
