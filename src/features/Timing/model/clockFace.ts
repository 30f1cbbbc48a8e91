import {
  elapsedMs,
  formatTime,
  STAGE_FROM_MS,
  type TimerState,
} from '../../../entities/Solve/model';

export interface ClockFace {
  text: string;
  /** How long the text holds, or Infinity until the state changes. */
  changesInMs: number;
}

const still = (text: string): ClockFace => ({text, changesInMs: Infinity});

/** What the digits show at `now`. A running clock shows tenths. */
export function clockFace(
  state: TimerState,
  now: number,
  {idleText, hideTime}: {idleText: string; hideTime: boolean},
): ClockFace {
  if (state.phase === 'running') {
    const ms = elapsedMs(state.startedAt, now);
    return hideTime
      ? still('•••')
      : {text: formatTime(ms).slice(0, -1), changesInMs: 100 - (ms % 100)};
  }
  if (state.inspectedAt === null) {
    return still(state.touch === 'armed' ? formatTime(0) : idleText);
  }
  const leftMs = STAGE_FROM_MS.plus2 - elapsedMs(state.inspectedAt, now);
  if (state.stage === 'dnf' || leftMs <= 0) {
    return still(state.stage === 'dnf' ? 'DNF' : '+2');
  }
  return {
    text: String(Math.ceil(leftMs / 1000)),
    changesInMs: leftMs % 1000 || 1000,
  };
}
