import {useNavigation} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {useChangeSetting, useSettings} from '../../../entities/Settings';
import type {TimerHandle} from '../../../entities/Solve/model';
import {SmartCubeInput} from '../../../features/SmartCube';
import {MicrophoneNotice, StackTimerInput} from '../../../features/StackTimer';
import type {PermissionRefusal} from '../../../shared/services';

interface Props {
  timer: TimerHandle;
  scramble: string | null;
}

/** Connects the chosen device to the timer, and shows how it is doing. */
export function DeviceInput({timer, scramble}: Props): ReactElement | null {
  const navigation = useNavigation();
  const {inputSource} = useSettings();
  const change = useChangeSetting();
  const [refusal, setRefusal] = useState<PermissionRefusal | null>(null);

  useEffect(
    () => timer.onEvent(({type}) => type === 'began' && setRefusal(null)),
    [timer],
  );
  useEffect(() => {
    if (inputSource !== 'screen') {
      setRefusal(null);
    }
  }, [inputSource]);

  if (inputSource === 'smartcube') {
    return (
      <SmartCubeInput
        timer={timer}
        scramble={scramble}
        onOpenDevices={() => navigation.navigate('Devices')}
      />
    );
  }
  if (inputSource === 'stackmat') {
    return (
      <StackTimerInput
        timer={timer}
        onDenied={answer => {
          setRefusal(answer);
          change('inputSource', 'screen');
        }}
      />
    );
  }
  return refusal && <MicrophoneNotice refusal={refusal} fellBack />;
}
