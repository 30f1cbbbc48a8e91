import type {Microphone} from '../../src/shared/services';
import type {Mat} from './mat';
import {CLEAN_LINE, packetSamples} from './signal';

const CHUNK_MS = 20;
const CHUNK = (CLEAN_LINE.sampleRate * CHUNK_MS) / 1000;

/** A microphone input with `mat` on its cable, giving samples in real time. */
export function microphoneOn(mat: Mat): Microphone {
  return {
    sampleRate: CLEAN_LINE.sampleRate,
    listen(listener) {
      let sentUntil = performance.now();
      let unsent: Int16Array = new Int16Array(0);
      const sending = setInterval(() => {
        for (
          ;
          sentUntil + CHUNK_MS <= performance.now();
          sentUntil += CHUNK_MS
        ) {
          if (unsent.length === 0) {
            unsent = packetSamples(mat.packetAt(sentUntil), CLEAN_LINE);
          }
          listener(
            mat.plugged ? unsent.subarray(0, CHUNK) : new Int16Array(CHUNK),
          );
          unsent = unsent.subarray(CHUNK);
        }
      }, CHUNK_MS);
      return () => clearInterval(sending);
    },
  };
}
