import {applyTurn} from '../tracking/trace';
import type {Trace} from '../tracking/trace';
import {isSideFace} from './layers';
import type {Layers} from './layers';
import {splitMergedAlgorithms} from './mergedAlgorithms';
import {
  countSlots,
  CROSS_DONE,
  F2L_DONE,
  OLL_DONE,
  progressOf,
} from './progress';
import type {Progress} from './progress';
import {stepEndAt} from './stepEnd';
import type {StepEnd} from './stepEnd';

interface Course extends Pick<Trace, 'turns' | 'states'> {
  readonly layers: Layers;
  readonly progress: readonly (Progress | null)[];
  /** For each state, the first from there on with the cross in its place. */
  readonly nextAligned: readonly number[];
}

function courseOf({turns, states}: Trace, layers: Layers): Course {
  const progress = states.map(places => progressOf(places, layers));
  const nextAligned = new Array<number>(states.length);
  let next = states.length;
  for (let turn = turns.length; turn >= 0; turn--) {
    next = progress[turn]?.offset === 0 ? turn : next;
    nextAligned[turn] = next;
  }
  return {turns, states, layers, progress, nextAligned};
}

/**
 * With the cross layer turned off its centres, a corner and an edge make a
 * pair if both are still solved when the layer is turned back. The last such
 * pair ends with that turn instead, as does a cross with no pair.
 */
function pseudoEnd(
  {turns, states, layers, progress, nextAligned}: Course,
  turn: number,
  now: Progress,
): StepEnd | null {
  const later = progress[nextAligned[turn]];
  const kept = later ? later.corners & later.edges : ~0;
  const edges = now.edges & kept;
  const pairs = Math.min(countSlots(now.corners & kept), countSlots(edges));
  const steps = pairs === 4 ? now.steps : CROSS_DONE + pairs;
  const goesOn =
    steps === OLL_DONE
      ? turns
          .slice(turn, nextAligned[turn])
          .some(({face}) => isSideFace(face, layers))
      : steps < (later?.steps ?? 0);
  return pairs > 0 && (goesOn || !later)
    ? stepEndAt(turn, states[turn], {...now, edges, steps}, layers)
    : null;
}

/** `R U R2` ends a pair with its first R and starts the next with its second. */
function midTurnEnd(
  course: Course,
  turn: number,
  done: number,
): StepEnd | null {
  const {turns, states, layers, progress, nextAligned} = course;
  const made = turns[turn - 1];
  const later = progress[nextAligned[turn]]?.steps ?? Infinity;
  // People write R2 whichever way it went.
  for (const part of Math.abs(made.amount) === 2 ? [1, -1] : [1, -1, 2]) {
    const places = applyTurn(states[turn - 1], made, part);
    const midway = progressOf(places, layers);
    if (midway?.offset === 0 && midway.steps > done) {
      const lasts = midway.steps >= F2L_DONE || later >= midway.steps;
      const isOneSequence = later === midway.steps && later > done + 1;
      return lasts && !isOneSequence
        ? {...stepEndAt(turn, places, midway, layers), isMidTurn: true}
        : null;
    }
  }
  return null;
}

function endAt(course: Course, turn: number, done: number): StepEnd | null {
  const now = course.progress[turn];
  if (now && now.steps <= done) {
    return null;
  }
  if (now?.offset === 0) {
    return stepEndAt(turn, course.states[turn], now, course.layers);
  }
  if (turn === 0) {
    return null;
  }
  const {face, amount} = course.turns[turn - 1];
  if ((!now && amount * amount === 1) || !isSideFace(face, course.layers)) {
    return null;
  }
  return now ? pseudoEnd(course, turn, now) : midTurnEnd(course, turn, done);
}

/** Where the cross, each pair and OLL end, as far as the solve got. */
export function findStepEnds(trace: Trace, layers: Layers): StepEnd[] {
  const course = courseOf(trace, layers);
  const ends: StepEnd[] = [];
  const last = trace.turns.length;
  for (let turn = 0; turn <= last && ends.length < OLL_DONE; turn++) {
    const end = endAt(course, turn, ends.length);
    while (end && ends.length < end.steps) {
      ends.push(end);
    }
  }
  return splitMergedAlgorithms(ends, trace, layers);
}
