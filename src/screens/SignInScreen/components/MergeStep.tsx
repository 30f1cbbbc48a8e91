import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SignInReply} from '../../../entities/Account/model';
import type {MergeOffer} from '../../../features/Sync/model';
import {useFormats} from '../../../shared/i18n';
import {
  Button,
  Card,
  Notice,
  Screen,
  Stat,
  StatRow,
  Text,
} from '../../../shared/ui';
import type {SignIn} from '../hooks/useSignIn';
import {StepIntro} from './StepIntro';

interface Props {
  signIn: SignIn;
  login: SignInReply;
  offer: MergeOffer;
}

export function MergeStep({signIn, login, offer}: Props): ReactElement {
  const {t} = useTranslation();
  const formats = useFormats();
  const counted = (['solves', 'others'] as const).filter(key => offer[key] > 0);

  return (
    <Screen>
      <StepIntro
        icon="call-merge"
        title={t('signIn.mergeTitle')}
        message={t('signIn.mergeMessage', {email: login.user.email})}
      />
      <Card>
        <StatRow>
          {counted.map(key => (
            <Stat
              key={key}
              testID={`merge-${key}`}
              label={t(`signIn.offer.${key}`)}
              value={formats.number(offer[key])}
            />
          ))}
        </StatRow>
        {signIn.error && <Notice tone="danger" text={signIn.error} />}
        <Button
          testID="merge-accept"
          label={t('signIn.merge')}
          busy={signIn.busy}
          onPress={() => signIn.enter(login, true)}
        />
        <Button
          testID="merge-decline"
          kind="tonal"
          label={t('signIn.keepApart')}
          disabled={signIn.busy}
          onPress={() => signIn.enter(login, false)}
        />
      </Card>
      <Text variant="caption" tone="muted" centered>
        {t('signIn.keepApartNote')}
      </Text>
    </Screen>
  );
}
