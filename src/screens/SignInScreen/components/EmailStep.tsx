import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, Screen, Text, TextField} from '../../../shared/ui';
import type {SignIn} from '../hooks/useSignIn';
import {StepIntro} from './StepIntro';

interface Props {
  signIn: SignIn;
  initialEmail: string;
}

export function EmailStep({signIn, initialEmail}: Props): ReactElement {
  const {t} = useTranslation();
  const [email, setEmail] = useState(initialEmail);
  const submit = (): void => signIn.sendCode(email);

  return (
    <Screen>
      <StepIntro
        icon="cloud-sync-outline"
        title={t('signIn.emailTitle')}
        message={t('signIn.emailMessage')}
      />
      <Card>
        <TextField
          testID="sign-in-email"
          label={t('signIn.email')}
          value={email}
          error={signIn.error}
          onChangeText={text => {
            setEmail(text);
            signIn.clearError();
          }}
          onSubmitEditing={submit}
          inputMode="email"
          enterKeyHint="send"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
        />
        <Button
          testID="sign-in-send"
          label={t('signIn.send')}
          busy={signIn.busy}
          onPress={submit}
        />
      </Card>
      <Text variant="caption" tone="muted" centered>
        {t('signIn.privacy')}
      </Text>
    </Screen>
  );
}
