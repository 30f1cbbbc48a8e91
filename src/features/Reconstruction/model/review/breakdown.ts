import type {PhaseCase, Reconstruction, Stretch} from '../types';

/** A finished phase, or with no `case` the one that the moves stop in. */
export interface PhaseLine extends Stretch {
  readonly case?: PhaseCase;
  readonly durationMs: number;
  /** Of the solve's time, or of its turns when it has no time. */
  readonly share: number;
}

const STAGES = ['cross', 'f2l', 'oll', 'pll'] as const;

export interface StageTotal extends Pick<PhaseLine, 'durationMs' | 'share'> {
  readonly stage: (typeof STAGES)[number];
}

const truncated = (ms: number): number => ms - (ms % 10);

/** Each boundary is cut to hundredths, so the shown times add up as well. */
export function phaseLines({
  phases,
  unfinished,
  stm,
}: Reconstruction): PhaseLine[] {
  const stretches = [...(phases ?? []), ...(unfinished ? [unfinished] : [])];
  const totalMs = truncated(stretches[stretches.length - 1]?.endMs ?? 0);
  return stretches.map(stretch => {
    const durationMs = truncated(stretch.endMs) - truncated(stretch.startMs);
    const recognitionMs =
      stretch.recognitionMs && truncated(stretch.recognitionMs);
    return {
      ...stretch,
      durationMs,
      recognitionMs,
      executionMs: recognitionMs === null ? null : durationMs - recognitionMs,
      share: totalMs > 0 ? durationMs / totalMs : stretch.stmCount / (stm || 1),
    };
  });
}

/** The four pairs count as one stage. */
export function stageTotals(lines: readonly PhaseLine[]): StageTotal[] {
  return STAGES.flatMap(stage => {
    const own = lines.filter(line => line.name.startsWith(stage));
    const total = (field: 'durationMs' | 'share'): number =>
      own.reduce((sum, line) => sum + line[field], 0);
    return own.length === 0
      ? []
      : [{stage, durationMs: total('durationMs'), share: total('share')}];
  });
}
