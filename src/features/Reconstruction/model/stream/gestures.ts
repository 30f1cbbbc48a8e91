import {clamp} from '../../../../shared/lib';
import {isSideFace} from '../phases/layers';
import {linkedGrips, opposite} from '../tracking/gripTurns';
import type {Turn} from '../tracking/trace';
import type {Stream} from './stream';

const DOUBLE_GAP = {paces: 3, leastMs: 250, mostMs: 750};
const SLICE_GAP = {paces: 1, leastMs: 50, mostMs: 300};
/** The gap, in paces, at which a slice and two turns are equally likely. */
const EVEN_SLICE_GAP = 0.85;
const EFFORT_PER_PACE = 20;
/** Small: it only decides which two of `R R R` make the half turn. */
const DOUBLE_EFFORT_PER_MS = 0.0001;

export type HandTurn = Omit<Turn, 'moveIndex'>;

/** One thing that the hands may have done to cause a run of reported turns. */
export interface Gesture {
  /** How many reported turns it explains. */
  readonly length: number;
  readonly turns: readonly HandTurn[];
  /** Added by its timing. Negative when the timing speaks for it. */
  readonly effort: number;
}

function gapBefore({timesMs}: Stream, at: number): number {
  return timesMs[at] - timesMs[at - 1];
}

function isWithin(
  {paces, leastMs, mostMs}: typeof DOUBLE_GAP,
  stream: Stream,
  at: number,
): boolean {
  const limitMs = clamp(paces * stream.paceMs, leastMs, mostMs);
  return gapBefore(stream, at) <= limitMs;
}

/** The turn at `again` is the quarter turn at `at` once more, with no pause. */
function repeats(stream: Stream, at: number, again: number): boolean {
  const {face, amount} = stream.turns[at];
  return (
    stream.turns[again]?.face === face &&
    stream.turns[again].amount * amount === 1 &&
    isWithin(DOUBLE_GAP, stream, again)
  );
}

/** Opposite faces turned together the same way round, as in `R L'`. */
function looksLikeSlice(stream: Stream, at: number): boolean {
  const first = stream.turns[at];
  const second = stream.turns[at + 1];
  return (
    first !== undefined &&
    second?.face === opposite(first.face) &&
    (first.amount + second.amount) % 4 === 0 &&
    isWithin(SLICE_GAP, stream, at + 1)
  );
}

/** How far the same slice turns at `other`, as the face at `at` counts it. */
function sameSliceAmount(stream: Stream, at: number, other: number): number {
  return looksLikeSlice(stream, other)
    ? (stream.turns
        .slice(other, other + 2)
        .find(({face}) => face === stream.turns[at].face)?.amount ?? 0)
    : 0;
}

/** `E R E'`: taken back after a single turn. */
function isSliceUndone(stream: Stream, at: number): boolean {
  return [at - 3, at + 3].some(
    other => sameSliceAmount(stream, at, other) === -stream.turns[at].amount,
  );
}

/** `R E R'`: only with the centres carried round does one hand undo its turn. */
function isInsideTrigger(stream: Stream, at: number): boolean {
  const {turns, hasCross} = stream;
  const {face, amount} = turns[at];
  const carried = linkedGrips()[0].rotated[face][-amount & 3];
  return (
    at > 0 &&
    hasCross[at - 1] &&
    turns[at + 2]?.face === carried.faceAt[turns[at - 1].face] &&
    turns[at + 2].face !== turns[at - 1].face &&
    turns[at + 2].amount === -turns[at - 1].amount
  );
}

/** On the cross's axis `U D'` is far more common than E, so E needs a sign. */
function mayBeSlice(stream: Stream, at: number, length: number): boolean {
  const {layers, turns} = stream;
  if (layers === null || isSideFace(turns[at].face, layers)) {
    return true;
  }
  const isBesideSlice = [at - 2, at + length].some(
    other =>
      looksLikeSlice(stream, other) && isSideFace(turns[other].face, layers),
  );
  return (
    isBesideSlice || isSliceUndone(stream, at) || isInsideTrigger(stream, at)
  );
}

function slices(stream: Stream, at: number): Gesture[] {
  const {face, amount} = stream.turns[at];
  const isTwice =
    Math.abs(amount) === 1 &&
    sameSliceAmount(stream, at, at + 2) === amount &&
    isWithin(DOUBLE_GAP, stream, at + 2);
  const gestures: Gesture[] = [];
  let effort = 0;
  for (const length of isTwice ? [2, 4] : [2]) {
    const paces = gapBefore(stream, at + length - 1) / stream.paceMs;
    effort += EFFORT_PER_PACE * (paces - EVEN_SLICE_GAP);
    if (mayBeSlice(stream, at, length)) {
      const turn = {face, amount: (amount * length) / 2, isSlice: true};
      gestures.push({length, turns: [turn], effort});
    }
  }
  return gestures;
}

function doubled({face, amount}: HandTurn): HandTurn {
  return {face, amount: 2 * amount, isSlice: false};
}

/** `U2 D` made with both hands at once arrives as `U D U`. */
function overlappingDoubles(stream: Stream, at: number): Gesture[] {
  const first = stream.turns[at];
  const second = stream.turns[at + 1];
  if (
    !repeats(stream, at, at + 2) ||
    !isWithin(SLICE_GAP, stream, at + 1) ||
    !isWithin(SLICE_GAP, stream, at + 2)
  ) {
    return [];
  }
  return repeats(stream, at + 1, at + 3)
    ? [{length: 4, turns: [doubled(first), doubled(second)], effort: 0}]
    : [{length: 3, turns: [doubled(first), second], effort: 0}];
}

/** Every reading of the reported turns that starts with the one at `at`. */
export function gesturesAt(stream: Stream, at: number): Gesture[] {
  const turn = stream.turns[at];
  const gestures: Gesture[] = [{length: 1, turns: [turn], effort: 0}];
  if (repeats(stream, at, at + 1)) {
    const effort = DOUBLE_EFFORT_PER_MS * gapBefore(stream, at + 1);
    gestures.push({length: 2, turns: [doubled(turn)], effort});
  } else if (stream.turns[at + 1]?.face === opposite(turn.face)) {
    gestures.push(...overlappingDoubles(stream, at));
    if (looksLikeSlice(stream, at)) {
      gestures.push(...slices(stream, at));
    }
  }
  return gestures;
}
