import {
  parseTime,
  PHASE_NAMES,
  type PhaseName,
} from '../../../../entities/Solve/model';

export type SplitTexts = Partial<Record<PhaseName, string>>;
type Problem = 'notATime' | 'overTotal';

export interface TypedSplits {
  /** The seven phases' durations. Null while there is a problem. */
  splitsMs: number[] | null;
  problems: Partial<Record<PhaseName, Problem>>;
  /** What is left of the solve's time for the last of the phases. */
  restMs: number;
}

/** Reads a duration for each of `phases` but the last, which takes the rest. */
export function readSplits(
  phases: readonly PhaseName[],
  texts: SplitTexts,
  timeMs: number,
): TypedSplits {
  const splitsMs = PHASE_NAMES.map(() => 0);
  const problems: TypedSplits['problems'] = {};
  let restMs = timeMs;
  phases.forEach((phase, index) => {
    const isLast = index === phases.length - 1;
    const ms = isLast ? restMs : parseTime(texts[phase] ?? '');
    if (ms === null) {
      problems[phase] = 'notATime';
    } else if (ms >= restMs && !isLast) {
      problems[phase] = 'overTotal';
    } else {
      splitsMs[PHASE_NAMES.indexOf(phase)] = ms;
      restMs -= isLast ? 0 : ms;
    }
  });
  const isValid = Object.keys(problems).length === 0;
  return {splitsMs: isValid ? splitsMs : null, problems, restMs};
}
