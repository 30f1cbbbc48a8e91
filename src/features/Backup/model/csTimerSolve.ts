import {z} from 'zod';
import {
  isMisfire,
  isUnstarted,
  MAX_COMMENT_LENGTH,
  MAX_MOVES_LENGTH,
  MAX_SCRAMBLE_LENGTH,
  PHASE_NAMES,
  PLUS_TWO_MS,
  type Solve,
  type SolveResult,
} from '../../../entities/Solve/model';
import {momentSchema} from '../../../shared/database';
import type {Losses} from './backup';
import {cutText} from './cutText';

const DNF = -1;

const ms = z.number().min(0).transform(Math.round);
const unixSeconds = z
  .number()
  .transform(seconds => Math.round(seconds * 1000))
  .pipe(momentSchema);

/** `[[penalty, ms, ...splits], scramble, comment, start, [moves, puzzle]]` */
const entrySchema = z.tuple(
  [
    z.tuple([z.int().min(DNF), ms], ms),
    z.string().trim().max(MAX_SCRAMBLE_LENGTH),
    z.coerce.string().nullish(),
    unixSeconds.nullish(),
    z
      .tuple(
        [z.string().trim().max(MAX_MOVES_LENGTH), z.string().nullish()],
        z.unknown(),
      )
      .nullish(),
  ],
  z.unknown(),
);

export interface CsTimerSolve {
  /** What stays the same in a later export, whatever the user edits. */
  identity: string;
  /** Null in files from before csTimer kept dates. */
  startedAt: number | null;
  fields: SolveResult &
    Pick<Solve, 'scramble' | 'comment' | 'moves' | 'splitsMs'>;
}

/** A solve holds one +2 at most, so any other penalty goes into its time. */
function resultOf(penaltyMs: number, timeMs: number): SolveResult {
  if (penaltyMs === DNF) {
    return {penalty: 'dnf', timeMs};
  }
  return penaltyMs >= PLUS_TWO_MS
    ? {penalty: 'plus2', timeMs: timeMs + penaltyMs - PLUS_TWO_MS}
    : {penalty: 'none', timeMs: timeMs + penaltyMs};
}

/** Running times, latest first, as the durations of the seven phases. */
function phaseDurations(running: readonly number[]): number[] | null {
  const durations = running
    .map((time, at) => time - (running[at + 1] ?? 0))
    .reverse();
  const fits =
    durations.length === PHASE_NAMES.length &&
    durations.every(duration => duration >= 0);
  return fits ? durations : null;
}

/** Null for an entry that is left out. What is lost is counted in `losses`. */
export function readCsTimerSolve(
  entry: unknown,
  losses: Losses,
): CsTimerSolve | null {
  const {data} = entrySchema.safeParse(entry);
  if (!data) {
    losses.unreadable++;
    return null;
  }
  const [[penaltyMs, ...running], scramble, note, startedAt, recording] = data;
  const [moves, puzzle] = recording ?? [];
  if (puzzle && puzzle !== '333') {
    losses.otherPuzzles++;
    return null;
  }
  const result = resultOf(penaltyMs, running[0]);
  if (!isUnstarted(result) && [running[0], result.timeMs].some(isMisfire)) {
    losses.misfires++;
    return null;
  }

  const comment = cutText(note ?? '', MAX_COMMENT_LENGTH);
  const splitsMs = phaseDurations(running);
  losses.comments += Number(comment !== (note ?? ''));
  losses.splits += Number(running.length > 1 && !splitsMs && !moves);
  return {
    identity: JSON.stringify([startedAt, running[0], scramble]),
    startedAt: startedAt || null,
    // Recorded moves carry their own times.
    fields: {
      ...result,
      scramble,
      comment,
      moves: moves || null,
      splitsMs: moves ? null : splitsMs,
    },
  };
}
