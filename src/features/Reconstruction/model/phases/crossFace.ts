import {HOME} from '../tracking/places';
import type {Places} from '../tracking/places';
import {allLayers} from './layers';
import type {Layers} from './layers';
import {F2L_DONE, progressOf, SHORTEST_ALGORITHM} from './progress';

/** Outweighs all other progress. */
const FINISHED_F2L_WEIGHT = 1e6;

function totalProgress(states: readonly Places[], layers: Layers): number {
  const [first, second] = layers.crossEdges;
  const firstHome = HOME[first];
  const secondHome = HOME[second];
  const lastLayerStart = states.length - SHORTEST_ALGORITHM;
  let total = 0;
  for (let turn = 0; turn < states.length; turn++) {
    const places = states[turn];
    if (places[first] === firstHome && places[second] === secondHome) {
      const steps = progressOf(places, layers)?.steps ?? 0;
      total +=
        steps >= F2L_DONE && turn < lastLayerStart
          ? FINISHED_F2L_WEIGHT
          : steps;
    }
  }
  return total;
}

/**
 * The cross is on the face whose F2L was finished with an algorithm still to
 * come, or else on the one where the most stood solved for the longest.
 */
export function findCrossLayers(states: readonly Places[]): Layers {
  const totals = allLayers().map(layers => totalProgress(states, layers));
  return allLayers()[totals.indexOf(Math.max(...totals))];
}
