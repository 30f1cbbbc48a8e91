import {faceOf, FACES} from '../../../../entities/Cube/model';
import {findCrossLayers} from '../phases/crossFace';
import {findStepEnds} from '../phases/findStepEnds';
import {isCfop} from '../phases/isCfop';
import {allLayers, isSideFace} from '../phases/layers';
import type {Layers} from '../phases/layers';
import {progressOf} from '../phases/progress';
import {opposite} from '../tracking/gripTurns';
import type {Trace, Turn} from '../tracking/trace';

/** With fewer gaps than this, the solver is taken to be unhurried. */
const GAPS_FOR_A_PACE = 8;
const UNHURRIED_PACE_MS = 500;
/** A cross that is whole for fewer turns may be there by chance. */
const TURNS_FOR_A_CROSS = 6;

/** What a smart cube reported, and what can be told from it as a whole. */
export interface Stream {
  readonly turns: readonly Turn[];
  /** NaN for a turn that was typed in afterwards: it joins no other. */
  readonly timesMs: readonly number[];
  /** The usual time from one move to the next. */
  readonly paceMs: number;
  /** Null when the method has no cross. */
  readonly layers: Layers | null;
  /** Before each turn and after the last, whether the cross is whole. */
  readonly hasCross: readonly boolean[];
}

/** Turns on different axes are never one move, so their gaps give the pace. */
function paceOf(turns: readonly Turn[], timesMs: readonly number[]): number {
  const gaps: number[] = [];
  for (let at = 1; at < turns.length; at++) {
    const {face} = turns[at - 1];
    const gap = timesMs[at] - timesMs[at - 1];
    if (
      turns[at].face !== face &&
      turns[at].face !== opposite(face) &&
      gap > 0
    ) {
      gaps.push(gap);
    }
  }
  return gaps.length < GAPS_FOR_A_PACE
    ? UNHURRIED_PACE_MS
    : gaps.sort((a, b) => a - b)[gaps.length >> 1];
}

function crossLayersOf(trace: Trace): Layers | null {
  const layers = findCrossLayers(trace.states);
  if (!isCfop(findStepEnds(trace, layers), trace.turns.length)) {
    return null;
  }
  const white = allLayers()[FACES.indexOf(faceOf('white'))];
  const isDoubtful =
    isSideFace(layers.bottom, white) &&
    trace.states.filter(places => progressOf(places, layers)).length <
      TURNS_FOR_A_CROSS;
  return isDoubtful ? white : layers;
}

export function streamOf(trace: Trace, timesMs: readonly number[]): Stream {
  const {turns, states} = trace;
  const layers = crossLayersOf(trace);
  const hasCross = states.map(
    places => layers !== null && progressOf(places, layers) !== null,
  );
  return {turns, timesMs, paceMs: paceOf(turns, timesMs), layers, hasCross};
}
