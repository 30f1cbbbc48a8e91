import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Text} from '../../../shared/ui';
import {useCubeStatus} from '../hooks/useConnection';
import {ChosenCube} from './ChosenCube';
import {CubeFinder} from './CubeFinder';

export function SmartCubeCard(): ReactElement {
  const {t} = useTranslation();
  const device = useCubeStatus('device');

  return (
    <Card title={t('smartCube.title')}>
      {device ? (
        <ChosenCube key={device.id} device={device} />
      ) : (
        <>
          <Text tone="muted">{t('smartCube.intro')}</Text>
          <CubeFinder isFirst />
        </>
      )}
    </Card>
  );
}
