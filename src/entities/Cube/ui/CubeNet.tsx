import {memo, type ReactElement} from 'react';
import {applyMoves, parseMoves, SOLVED_CUBE, type Cube} from '../model';
import {drawNet, NET_SIZE} from '../model/picture/net';
import {CubePicture} from './CubePicture';

interface Props {
  /** A letter that names no face is drawn grey. */
  cube?: Cube;
  /** Applied to `cube`. Nothing is drawn when it can't be read. */
  scramble?: string;
  /** The height is three quarters of it. */
  width: number;
  label?: string;
}

function Net({
  cube = SOLVED_CUBE,
  scramble = '',
  ...rest
}: Props): ReactElement | null {
  const parsed = parseMoves(scramble);
  if (!parsed.ok) {
    return null;
  }
  const drawing = drawNet(applyMoves(cube, parsed.moves));
  return <CubePicture drawings={[drawing]} size={NET_SIZE} {...rest} />;
}

export const CubeNet = memo(Net);
