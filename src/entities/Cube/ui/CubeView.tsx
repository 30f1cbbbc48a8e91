import {memo, type ReactElement} from 'react';
import type {Cube} from '../model';
import {
  drawSolid,
  SOLID_SIZE,
  type TurnInProgress,
} from '../model/picture/solid';
import {CubePicture} from './CubePicture';

interface Props {
  cube: Cube;
  /** A move that has begun, and is not yet part of `cube`. */
  turn?: TurnInProgress;
  /** The height is the same. */
  width: number;
  label?: string;
}

function Solid({cube, turn, ...rest}: Props): ReactElement {
  return (
    <CubePicture drawings={drawSolid(cube, turn)} size={SOLID_SIZE} {...rest} />
  );
}

/** The top, front and right faces in three dimensions. */
export const CubeView = memo(Solid);
