import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCubeStatus} from '../hooks/useConnection';
import {Strip} from './Strip';

export function NoCubeStrip({
  onOpenDevices,
}: {
  onOpenDevices(): void;
}): ReactElement {
  const {t} = useTranslation();
  const device = useCubeStatus('device');
  const problem = useCubeStatus('problem');

  if (device && !problem) {
    return (
      <Strip
        tone="primary"
        icon="bluetooth-connect"
        text={t('smartCube.status.connecting')}
      />
    );
  }
  const reason =
    problem === 'off' || problem === 'unreachable' ? problem : 'other';
  return (
    <Strip
      tone="warning"
      icon="bluetooth-off"
      text={t(`smartCube.noCube.${reason}`)}
      action={{
        label: t(device ? 'titles.Devices' : 'smartCube.pair'),
        onPress: onOpenDevices,
        testID: 'cube-open-devices',
      }}
    />
  );
}
