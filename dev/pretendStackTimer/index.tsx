import {useSyncExternalStore, type ComponentType} from 'react';
import {createEmitter} from '../../src/shared/lib';
import type {Microphone} from '../../src/shared/services';
import {createMat} from './mat';
import {MatPanel} from './MatPanel';
import {microphoneOn} from './microphone';

/** The panel shows for as long as the app listens to the microphone. */
export function createPretendStackTimer(): {
  microphone: Microphone;
  Panel: ComponentType;
} {
  const mat = createMat();
  const {sampleRate, listen} = microphoneOn(mat);
  const changes = createEmitter();
  let listeners = 0;

  function count(change: number): void {
    listeners += change;
    changes.emit();
  }

  return {
    microphone: {
      sampleRate,
      listen(listener) {
        const stop = listen(listener);
        count(1);
        return () => {
          stop();
          count(-1);
        };
      },
    },
    Panel() {
      const inUse = useSyncExternalStore(changes.on, () => listeners > 0);
      return inUse ? <MatPanel mat={mat} /> : null;
    },
  };
}
