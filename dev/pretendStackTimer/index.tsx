import type {ComponentType} from 'react';
import type {Microphone} from '../../src/shared/services';

export function createPretendStackTimer(): {
  microphone: Microphone;
  Panel: ComponentType;
} {
  return {
    microphone: {sampleRate: 44100, listen: () => () => undefined},
    Panel: () => null,
  };
}
