export interface ClockReading {
  cubeMs: number | null;
  arrivalMs: number | null;
}

type Sample = Record<keyof ClockReading, number>;

/** Gives the phone's time for a time on the cube's clock. */
export type ClockFit = (cubeMs: number) => number;

/** Arrivals on a healthy link scatter by about this much. */
const JITTER_MS = 60;
/** Real cubes' clocks are up to 1% off. */
const WORST_SKEW = 0.02;
/** With less, the scatter would outweigh the skew. */
const ENOUGH_FOR_RATE = {samples: 6, spanMs: 2000};

/** For each sample, the longest delay that those before it can explain. */
function delayCeilings(samples: readonly Sample[]): number[] {
  let ceiling = Infinity;
  return samples.map(({cubeMs, arrivalMs}, i) => {
    const apartMs = Math.abs(cubeMs - (samples[i - 1]?.cubeMs ?? cubeMs));
    ceiling = Math.min(ceiling + WORST_SKEW * apartMs, arrivalMs - cubeMs);
    return ceiling + JITTER_MS;
  });
}

/**
 * A packet can be late but never early, so one prompt arrival exposes any
 * number of late ones on either side of it.
 */
function withoutLateArrivals(samples: readonly Sample[]): Sample[] {
  const fromEarlier = delayCeilings(samples);
  const fromLater = delayCeilings([...samples].reverse()).reverse();
  return samples.filter(
    ({cubeMs, arrivalMs}, i) =>
      arrivalMs - cubeMs <= Math.min(fromEarlier[i], fromLater[i]),
  );
}

/** Least squares over turns in order. Null if none has both times. */
export function fitClock(readings: readonly ClockReading[]): ClockFit | null {
  const samples = withoutLateArrivals(
    readings.filter(
      (turn): turn is Sample => turn.cubeMs !== null && turn.arrivalMs !== null,
    ),
  );
  if (samples.length === 0) {
    return null;
  }
  const mean = (value: (sample: Sample) => number): number =>
    samples.reduce((sum, sample) => sum + value(sample), 0) / samples.length;
  const cubeMean = mean(({cubeMs}) => cubeMs);
  const phoneMean = mean(({arrivalMs}) => arrivalMs);
  const spanMs = samples[samples.length - 1].cubeMs - samples[0].cubeMs;
  const rate =
    samples.length >= ENOUGH_FOR_RATE.samples &&
    spanMs >= ENOUGH_FOR_RATE.spanMs
      ? mean(
          ({cubeMs, arrivalMs}) =>
            (cubeMs - cubeMean) * (arrivalMs - phoneMean),
        ) / mean(({cubeMs}) => (cubeMs - cubeMean) ** 2)
      : 1;
  return cubeMs => phoneMean + rate * (cubeMs - cubeMean);
}
