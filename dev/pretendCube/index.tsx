import type {ComponentType} from 'react';
import type {Bluetooth} from '../../src/shared/services';
import {CubePanel} from './CubePanel';
import {createPuzzle} from './puzzle';
import {createRadio} from './radio';

export function createPretendCube(): {
  bluetooth: Bluetooth;
  Panel: ComponentType;
} {
  const puzzle = createPuzzle();
  const radio = createRadio(puzzle);
  return {
    bluetooth: radio.bluetooth,
    Panel: () => <CubePanel puzzle={puzzle} radio={radio} />,
  };
}
