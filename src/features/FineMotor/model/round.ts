import type {Verdict} from './targets';

/** A run is a round of tapping and a round of tracing. */
export const ROUND_MS = 15_000;

export interface Try extends Verdict {
  /** The timestamp of the touch that completed it. */
  at: number;
}

export interface Round {
  /** Null until the first target is touched. */
  startedAt: number | null;
  tries: readonly Try[];
}

export const WAITING_ROUND: Round = {startedAt: null, tries: []};

export function startRound(round: Round, at: number): Round {
  return round.startedAt === null ? {...round, startedAt: at} : round;
}

/** The touch's own time decides whether it counts, not when it was handled. */
export function recordTry(round: Round, verdict: Verdict, at: number): Round {
  return round.startedAt === null || at - round.startedAt >= ROUND_MS
    ? round
    : {...round, tries: [...round.tries, {...verdict, at}]};
}
