import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../../shared/api';
import type {PermissionRefusal} from '../../../shared/services';
import {Notice} from '../../../shared/ui';

interface Props {
  refusal: PermissionRefusal;
  /** The refusal made the app switch to the screen. */
  fellBack?: boolean;
}

export function MicrophoneNotice({refusal, fellBack}: Props): ReactElement {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const reason = t(`stackTimer.microphone.${refusal}`);
  return (
    <Notice
      testID="microphone-notice"
      tone="warning"
      icon="microphone-off"
      text={fellBack ? t('stackTimer.fellBack', {reason}) : reason}
      action={
        refusal === 'blocked'
          ? {
              label: t('common.openSettings'),
              onPress: () => permissions.openSettings(),
            }
          : undefined
      }
    />
  );
}
