import type {ReactElement} from 'react';
import {formatMoves, type Move} from '../../../entities/Cube/model';
import {Text} from '../../../shared/ui';
import {usePlayback} from '../hooks/usePlayer';
import type {Player} from '../model/review/player';
import {useStyles} from './PlayedMoves.styles';

interface Props {
  moves: readonly Move[];
  /** How many of the solve's moves come before these. */
  firstMove: number;
  player: Player;
}

/** Moves, with a mark on the one that the player is making or makes next. */
export function PlayedMoves({moves, firstMove, player}: Props): ReactElement {
  const styles = useStyles();
  const marked = usePlayback(player, ({position}) => {
    const index = Math.floor(position) - firstMove;
    return index in moves ? index : -1;
  });

  if (marked < 0) {
    return <Text variant="mono">{formatMoves(moves)}</Text>;
  }
  return (
    <Text variant="mono">
      {`${formatMoves(moves.slice(0, marked))} `.trimStart()}
      <Text
        variant="mono"
        tone="onPrimary"
        style={styles.marked}
        testID="marked-move">
        {formatMoves([moves[marked]])}
      </Text>
      {` ${formatMoves(moves.slice(marked + 1))}`.trimEnd()}
    </Text>
  );
}
