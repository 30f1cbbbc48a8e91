import type {ReactElement} from 'react';
import {formatTime} from '../../../entities/Solve/model';
import {Text} from '../../../shared/ui';
import {usePlayback} from '../hooks/usePlayer';
import type {TimeSource} from '../model';
import {markedIfEstimated} from '../model/review/figures';
import type {Player} from '../model/review/player';

interface Props {
  player: Player;
  timeSource: TimeSource;
}

export function PlayerClock({player, timeSource}: Props): ReactElement {
  const ms = usePlayback(player, ({clockMs}) => Math.max(0, clockMs));
  return (
    <Text variant="monoSmall" tone="muted" testID="player-clock">
      {markedIfEstimated(formatTime(ms), timeSource)}
    </Text>
  );
}
