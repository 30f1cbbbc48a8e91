import type {TimeSource} from '../types';

/** With a point in every language, like the times that it stands beside. */
export function formatTps(tps: number | null): string {
  return tps === null ? '–' : tps.toFixed(2);
}

export function markedIfEstimated(figure: string, source: TimeSource): string {
  return source === 'estimated' ? `≈${figure}` : figure;
}
