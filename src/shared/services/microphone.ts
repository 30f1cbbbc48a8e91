import type {Unsubscribe} from '../lib';

export interface Microphone {
  sampleRate: number;
  /** Records mono samples while anyone listens. Needs permission first. */
  listen(listener: (samples: Int16Array) => void): Unsubscribe;
}
