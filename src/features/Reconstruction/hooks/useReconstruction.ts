import {useMemo} from 'react';
import type {Solve} from '../../../entities/Solve/model';
import {reconstruct, type Reconstruction} from '../model';

/** The same object for as long as nothing that it depends on changes. */
export function useReconstruction(
  {scramble, timeMs, startState, splitsMs}: Solve,
  moves: string,
): Reconstruction {
  return useMemo(
    () => reconstruct({scramble, moves, timeMs, startState, splitsMs}),
    [scramble, moves, timeMs, startState, splitsMs],
  );
}
