import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import type {TaskProps} from '../../../entities/Task/model';
import {
  CubePlanning,
  type CubeInputProps,
} from '../../../features/CubePlanning';
import {reconstruct} from '../../../features/Reconstruction/model';
import {SmartCubeInput, useCubeConnected} from '../../../features/SmartCube';
import {TimerPad} from '../../../features/Timing';
import {Loaded} from '../../../shared/ui';
import {useFreshScramble} from '../hooks/useFreshScramble';

function CubeInput(props: CubeInputProps): ReactElement {
  const navigation = useNavigation();
  return (
    <SmartCubeInput
      {...props}
      onOpenDevices={() => navigation.navigate('Devices')}
    />
  );
}

/** Hands the cube task what it needs from other features. */
export function CubeTask({onFinish}: TaskProps<'cubeplan'>): ReactElement {
  const hasSmartCube = useCubeConnected();
  return (
    <Loaded query={useFreshScramble()}>
      {scramble => (
        <CubePlanning
          scramble={scramble}
          hasSmartCube={hasSmartCube}
          countMoves={(moves, timeMs) =>
            reconstruct({scramble, moves, timeMs}).stm
          }
          Pad={TimerPad}
          CubeInput={CubeInput}
          onFinish={onFinish}
        />
      )}
    </Loaded>
  );
}
