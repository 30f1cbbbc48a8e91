import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, Screen, Themed} from '../../shared/ui';
import type {LaunchFailure} from '../useLaunch';

interface Props {
  cause: LaunchFailure | 'crashed';
  onRetry(): void;
}

export function FailureScreen({cause, onRetry}: Props): ReactElement {
  const {t} = useTranslation();
  const label = t(cause === 'crashed' ? 'failure.backToTimer' : 'common.retry');
  return (
    <Themed choice="system">
      <Screen headless>
        <EmptyState
          icon="alert-circle-outline"
          title={t(`failure.${cause}.title`)}
          message={t(`failure.${cause}.message`)}
          action={{label, onPress: onRetry}}
        />
      </Screen>
    </Themed>
  );
}
