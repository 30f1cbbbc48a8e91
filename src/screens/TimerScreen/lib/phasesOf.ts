import {
  reconstruct,
  storedPhases,
} from '../../../features/Reconstruction/model';
import type {PhaseReader} from '../../../features/Timing';

export const phasesOf: PhaseReader = ({moves, ...solve}) =>
  moves === null ? null : storedPhases(reconstruct({...solve, moves}));
