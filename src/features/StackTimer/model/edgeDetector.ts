export interface EdgeTuning {
  /** How much of the sample a quarter of a bit ago is subtracted: 1 keeps only slopes, 0 only levels. */
  slope: number;
  /** The share of the recent peak that a swing must pass. */
  threshold: number;
}

const PEAK_DECAY_BITS = 30;
const SHORTEST_BIT = 0.7;
/** Longer than a byte, so the line can only have been idle. */
export const IDLE_BITS = 12;
/** A packet has at most ten bytes of ten edges. */
const EDGES_KEPT = 100;

/**
 * Finds where the serial line changes level. A phone's microphone input turns
 * flat levels into spikes that decay and rebound across zero, so a sample's
 * sign says little: an edge is a strong swing against the one before.
 *
 * `onEdge` gets the latest edges as sample positions, oldest first.
 */
export function createEdgeDetector(
  samplesPerBit: number,
  {slope, threshold}: EdgeTuning,
  onEdge: (edges: readonly number[]) => void,
): (samples: Int16Array) => void {
  const delay = Math.ceil(samplesPerBit / 4);
  const delayed = new Int16Array(delay);
  const decay = Math.exp(-1 / (PEAK_DECAY_BITS * samplesPerBit));
  const edges: number[] = [];
  let position = 0;
  let peak = 0;
  let edgeAt = -Infinity;
  let edgeRose = false;
  let edgeSize = 0;

  function weigh(rose: boolean, size: number): void {
    const bitsSince = (position - edgeAt) / samplesPerBit;
    const tooSoon = bitsSince < SHORTEST_BIT;
    const turned = rose !== edgeRose;
    if (turned && tooSoon) {
      if (size <= 2 * edgeSize) {
        return;
      }
      // The last edge was only ringing ahead of this one.
      edges.splice(-2);
    } else if (tooSoon) {
      edgeSize = Math.max(edgeSize, size);
      return;
    } else if (!turned) {
      if (size <= edgeSize && bitsSince <= IDLE_BITS) {
        return;
      }
      // Edges alternate, so the last one was a rebound or noise.
      edges.pop();
    }
    edgeAt = position;
    edgeRose = rose;
    edgeSize = size;
    if (edges.push(position) > EDGES_KEPT) {
      edges.shift();
    }
    onEdge(edges);
  }

  return samples => {
    for (let i = 0; i < samples.length; i++, position++) {
      const slot = position % delay;
      const swing = samples[i] - slope * delayed[slot];
      delayed[slot] = samples[i];
      const size = swing < 0 ? -swing : swing;
      peak = size > peak ? size : peak * decay;
      if (size > threshold * peak) {
        weigh(swing > 0, size);
      }
    }
  };
}
