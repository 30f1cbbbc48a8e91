import {toByteArray} from 'base64-js';
import AudioRecord from 'react-native-audio-record';
import type {Microphone} from '../shared/services';

/** The one rate that every Android phone must support. */
const SAMPLE_RATE = 44100;
const WATCH_EVERY_MS = 500;
const SILENT_WATCHES = 3;

export function createMicrophone(): Microphone {
  const listeners = new Set<(samples: Int16Array) => void>();
  let watchdog: ReturnType<typeof setInterval> | undefined;
  let watchesWithoutData = 0;

  function start(): void {
    AudioRecord.init({sampleRate: SAMPLE_RATE, channels: 1, bitsPerSample: 16});
    AudioRecord.on('data', base64 => {
      watchesWithoutData = 0;
      const samples = new Int16Array(toByteArray(base64).buffer);
      listeners.forEach(listener => listener(samples));
    });
    AudioRecord.start();

    // A call or a change of input ends the recording, and no event says so.
    watchesWithoutData = 0;
    watchdog = setInterval(() => {
      if (++watchesWithoutData % SILENT_WATCHES === 0) {
        AudioRecord.start();
      }
    }, WATCH_EVERY_MS);
  }

  return {
    sampleRate: SAMPLE_RATE,
    listen(listener) {
      if (listeners.size === 0) {
        start();
      }
      listeners.add(listener);
      return () => {
        if (listeners.delete(listener) && listeners.size === 0) {
          clearInterval(watchdog);
          AudioRecord.stop();
        }
      };
    },
  };
}
