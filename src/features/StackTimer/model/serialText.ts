import {IDLE_BITS} from './edgeDetector';

const STOP_BIT = 9;

/**
 * Reads up to `limit` characters that end at the last edge.
 *
 * ASCII's top bit is 0 and the stop bit 1, so every character ends in an edge,
 * nine bits after the one that started it. Reading backwards from there needs
 * no polarity, and noise ahead of a packet cannot put it out of step.
 */
export function textEndingAtLastEdge(
  edges: readonly number[],
  samplesPerBit: number,
  limit: number,
): string {
  let index = edges.length - 1;
  let stopAt = edges[index];
  const previousEdgeBit = (): number =>
    STOP_BIT - Math.round((stopAt - edges[--index]) / samplesPerBit);

  let text = '';
  while (text.length < limit) {
    let code = 0;
    for (let end = previousEdgeBit(); end !== 0; end = previousEdgeBit()) {
      const start = previousEdgeBit();
      if (!(start > 0 && start < end && end < STOP_BIT)) {
        return text;
      }
      code |= (1 << (end - 1)) - (1 << (start - 1));
    }
    text = String.fromCharCode(code) + text;
    const startAt = edges[index];
    stopAt = edges[--index];
    if (!(startAt - stopAt < IDLE_BITS * samplesPerBit)) {
      break;
    }
  }
  return text;
}
