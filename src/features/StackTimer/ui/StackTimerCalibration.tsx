import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PermissionRefusal} from '../../../shared/services';
import {Button, Card, Text} from '../../../shared/ui';
import {MicrophoneNotice} from './MicrophoneNotice';
import {SignalMonitor} from './SignalMonitor';

export function StackTimerCalibration(): ReactElement {
  const {t} = useTranslation();
  const [state, setState] = useState<'off' | 'on' | PermissionRefusal>('off');
  const on = state === 'on';

  return (
    <Card title={t('stackTimer.title')}>
      {on ? (
        <SignalMonitor onDenied={setState} />
      ) : (
        <Text tone="muted">{t('stackTimer.intro')}</Text>
      )}
      {!on && state !== 'off' && <MicrophoneNotice refusal={state} />}
      <Button
        testID="stack-timer-calibrate"
        kind="tonal"
        icon={on ? 'stop' : 'waveform'}
        label={t(on ? 'stackTimer.stop' : 'stackTimer.check')}
        onPress={() => setState(on ? 'off' : 'on')}
      />
    </Card>
  );
}
