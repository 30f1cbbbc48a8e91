import type {ComponentType} from 'react';
import type {Bluetooth} from '../../src/shared/services';
import {CubePanel} from './CubePanel';
import {FIRMWARES, SECRETIVE_GAN} from './firmware';
import {createPuzzle} from './puzzle';
import {createRadio} from './radio';

export function createPretendCube(): {
  bluetooth: Bluetooth;
  Panel: ComponentType;
} {
  const puzzle = createPuzzle();
  const radio = createRadio(puzzle, [...FIRMWARES, SECRETIVE_GAN]);
  return {
    bluetooth: radio.bluetooth,
    Panel: () => <CubePanel puzzle={puzzle} radio={radio} />,
  };
}
