import {recognizeOll, recognizePll} from '../../../../entities/Algorithm/model';
import {COLOURS, FACES} from '../../../../entities/Cube/model';
import {cubeOf} from '../tracking/places';
import type {PhaseCase} from '../types';
import type {Layers} from './layers';
import {CROSS_DONE, F2L_DONE, OLL_DONE} from './progress';
import type {StepEnd} from './stepEnd';

function pairCases(ends: readonly StepEnd[], layers: Layers): PhaseCase[] {
  let named = 0;
  return ends.slice(CROSS_DONE, F2L_DONE).map((end, before) => {
    const fresh = end.slots & ~named;
    const slot = layers.slots.findIndex((_, bit) => fresh & (1 << bit));
    named |= 1 << slot;
    const {faces} = layers.slots[slot];
    const earlier = end === ends[0] ? 'cross' : 'pair';
    return {
      kind: 'pair',
      colours: [COLOURS[faces[0]], COLOURS[faces[1]]],
      solvedWith: end === ends[before] ? earlier : null,
    };
  });
}

function lastLayerCase(
  kind: 'oll' | 'pll',
  from: StepEnd,
  layers: Layers,
): PhaseCase {
  const recognize = kind === 'oll' ? recognizeOll : recognizePll;
  const found = recognize(cubeOf(from.places), FACES[layers.bottom]);
  return found ? {kind, code: found.caseCode} : {kind: 'skip'};
}

/** One for each finished phase. PLL is finished when the cube is solved. */
export function phaseCases(
  ends: readonly StepEnd[],
  layers: Layers,
  solved: boolean,
): PhaseCase[] {
  if (ends.length === 0) {
    return [];
  }
  const cases = pairCases(ends, layers);
  cases.unshift({
    kind: 'cross',
    colour: COLOURS[layers.bottom],
    pairs: Math.min(ends[0].steps, F2L_DONE) - CROSS_DONE,
  });
  if (ends.length === OLL_DONE) {
    cases.push(lastLayerCase('oll', ends[F2L_DONE - 1], layers));
  }
  if (solved) {
    cases.push(lastLayerCase('pll', ends[OLL_DONE - 1], layers));
  }
  return cases;
}
