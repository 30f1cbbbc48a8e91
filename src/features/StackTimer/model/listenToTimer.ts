import type {TimerInput} from '../../../entities/Solve/model';
import type {Unsubscribe} from '../../../shared/lib';
import type {Microphone} from '../../../shared/services';
import type {Packet} from './packet';
import {createPacketDecoder} from './packetDecoder';
import {createRunDetector, SIGNAL_TIMEOUT_MS} from './runDetector';

/** The latest packet, or why there is none. */
export type Reading = Packet | 'searching' | 'notDetected';

export interface TimerListener {
  /** `peak` is the loudest recent sample, as a share of full scale. */
  onReading(reading: Reading, peak: number): void;
  onInput(input: TimerInput): void;
}

const REPORT_EVERY_MS = 100;
/** From a packet's first bit, when its digits were true, until it can be read. */
const TRANSMISSION_MS = 70;
/** About a second's worth. */
const ARRIVALS_KEPT = 8;

function peakOf(samples: Int16Array): number {
  let peak = 0;
  for (let i = 0; i < samples.length; i++) {
    const size = samples[i] < 0 ? -samples[i] : samples[i];
    peak = size > peak ? size : peak;
  }
  return peak / 0x8000;
}

export function listenToTimer(
  microphone: Microphone,
  {onReading, onInput}: TimerListener,
): Unsubscribe {
  const decoder = createPacketDecoder(microphone.sampleRate);
  const runs = createRunDetector();
  let reading: Reading = 'searching';
  let peak = 0;
  let quietMs = 0;
  let heardMs = 0;
  let lags: number[] = [];

  function pass(input: TimerInput | null): void {
    if (input) {
      onInput(input);
    }
  }

  // A busy thread only ever delays audio, so the smallest lag dates it best.
  function arrival(): number {
    lags = [...lags, performance.now() - heardMs].slice(-ARRIVALS_KEPT);
    return heardMs + Math.min(...lags);
  }

  const stopRecording = microphone.listen(samples => {
    heardMs += (samples.length * 1000) / microphone.sampleRate;
    peak = Math.max(peak, peakOf(samples));
    for (const packet of decoder.push(samples)) {
      reading = packet;
      quietMs = 0;
      pass(runs.read(packet.timeMs, arrival() - TRANSMISSION_MS));
    }
  });

  // Silence is counted in ticks, so a stalled thread is not a lost signal.
  const reporting = setInterval(() => {
    quietMs += REPORT_EVERY_MS;
    if (quietMs > SIGNAL_TIMEOUT_MS) {
      reading = 'notDetected';
      lags = [];
      pass(runs.loseSignal());
    }
    onReading(reading, peak);
    peak = 0;
  }, REPORT_EVERY_MS);

  return () => {
    clearInterval(reporting);
    stopRecording();
    pass(runs.loseSignal());
  };
}
