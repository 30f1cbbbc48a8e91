import {HOME} from '../tracking/places';
import type {Places} from '../tracking/places';
import {allLayers} from './layers';
import type {Layers} from './layers';
import {progressOf} from './progress';

function totalProgress(states: readonly Places[], layers: Layers): number {
  const [first, second] = layers.crossEdges;
  const firstHome = HOME[first];
  const secondHome = HOME[second];
  let total = 0;
  for (let turn = 0; turn < states.length; turn++) {
    const places = states[turn];
    if (places[first] === firstHome && places[second] === secondHome) {
      total += progressOf(places, layers)?.steps ?? 0;
    }
  }
  return total;
}

/** The cross is on the face where the most stood solved for the longest. */
export function findCrossLayers(states: readonly Places[]): Layers {
  const totals = allLayers().map(layers => totalProgress(states, layers));
  return allLayers()[totals.indexOf(Math.max(...totals))];
}
