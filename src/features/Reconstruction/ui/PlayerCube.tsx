import {useMemo, type ReactElement} from 'react';
import {CubeNet, CubeView} from '../../../entities/Cube';
import {applyMoves} from '../../../entities/Cube/model';
import {usePlayback} from '../hooks/usePlayer';
import type {Reconstruction} from '../model';
import type {Player} from '../model/review/player';

interface Props {
  result: Reconstruction;
  player: Player;
  width: number;
  /** Adds the unfolded cube, which shows the hidden faces. */
  netWidth?: number;
}

const eased = (share: number): number => share * share * (3 - 2 * share);

export function PlayerCube({
  result: {start, moves},
  player,
  width,
  netWidth,
}: Props): ReactElement {
  const position = usePlayback(player, playback => playback.position);
  const made = Math.floor(position);
  const cube = useMemo(
    () => applyMoves(start, moves.slice(0, made)),
    [start, moves, made],
  );
  const turn =
    position > made
      ? {move: moves[made], share: eased(position - made)}
      : undefined;

  return (
    <>
      <CubeView cube={cube} turn={turn} width={width} />
      {netWidth !== undefined && <CubeNet cube={cube} width={netWidth} />}
    </>
  );
}
