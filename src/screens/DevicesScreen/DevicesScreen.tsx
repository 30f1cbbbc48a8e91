import type {ReactElement} from 'react';
import {SmartCubeCard} from '../../features/SmartCube';
import {StackTimerCalibration} from '../../features/StackTimer';
import {Screen} from '../../shared/ui';

export function DevicesScreen(): ReactElement {
  return (
    <Screen>
      <SmartCubeCard />
      <StackTimerCalibration />
    </Screen>
  );
}
