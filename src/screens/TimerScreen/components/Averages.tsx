import type {ReactElement} from 'react';
import {formatTime} from '../../../entities/Solve/model';
import {useCurrentAverages} from '../../../features/Statistics';
import {Stat} from '../../../shared/ui';

export function Averages({sessionId}: {sessionId: string}): ReactElement[] {
  const averages = useCurrentAverages(sessionId);
  return (['ao5', 'ao12'] as const).map(name => (
    <Stat
      key={name}
      label={name}
      value={formatTime(averages[name])}
      testID={`timer-${name}`}
    />
  ));
}
