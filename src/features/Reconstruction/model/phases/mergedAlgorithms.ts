import {FACES} from '../../../../entities/Cube/model';
import {turnFace} from '../tracking/places';
import type {Trace} from '../tracking/trace';
import {isSideFace} from './layers';
import type {Layers} from './layers';
import {F2L_DONE, OLL_DONE, progressOf, SHORTEST_ALGORITHM} from './progress';
import {stepEndAt} from './stepEnd';
import type {StepEnd} from './stepEnd';

const SHORTEST_PAIR = 2;

function oneTurnShortOf(
  steps: number,
  turn: number,
  {states}: Trace,
  layers: Layers,
): StepEnd | null {
  const home = layers.offsets[0];
  const away = layers.crossEdges.filter(at => states[turn][at] !== home[at]);
  if (away.length !== 1) {
    return null;
  }
  for (let face = 0; face < FACES.length; face++) {
    for (let amount = 1; amount < 4 && isSideFace(face, layers); amount++) {
      const places = turnFace(states[turn], face, amount);
      const progress = progressOf(places, layers);
      if (progress && progress.steps >= steps) {
        return stepEndAt(turn, places, progress, layers);
      }
    }
  }
  return null;
}

/**
 * When the last turn of a pair or an OLL cancels against the first turn of the
 * next algorithm, the cube never shows that step done, and the next one looks
 * skipped. The step then ends where the cube was one turn short of it.
 */
export function splitMergedAlgorithms(
  found: readonly StepEnd[],
  trace: Trace,
  layers: Layers,
): StepEnd[] {
  const ends = found.slice();
  const split = (steps: number, shortest: number): void => {
    const first = ends[steps - 2].turn + shortest;
    const last = ends[steps - 1].turn - SHORTEST_ALGORITHM;
    for (let turn = first; turn <= last; turn++) {
      const end = oneTurnShortOf(steps, turn, trace, layers);
      if (end) {
        ends.fill(end, steps - 1, end.steps);
        return;
      }
    }
  };
  if (ends.length < OLL_DONE) {
    return ends;
  }
  if (ends[F2L_DONE - 1] === ends[OLL_DONE - 1]) {
    split(F2L_DONE, SHORTEST_PAIR);
  }
  const afterOll = trace.turns.slice(ends[OLL_DONE - 1].turn);
  if (!afterOll.some(({face}) => isSideFace(face, layers))) {
    split(OLL_DONE, SHORTEST_ALGORITHM);
  }
  return ends;
}
