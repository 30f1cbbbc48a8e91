import type {ComponentType} from 'react';
import type {Bluetooth} from '../../src/shared/services';

export function createPretendCube(): {
  bluetooth: Bluetooth;
  Panel: ComponentType;
} {
  return {bluetooth: {watchRadio: () => () => undefined}, Panel: () => null};
}
