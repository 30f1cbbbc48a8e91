export {phasesOf, reconstruct, storedPhases} from './reconstruct';
export {shareText} from './shareText';
export type {ShareWords} from './shareText';
export type {
  PhaseCase,
  Reconstruction,
  ReconstructionInput,
  SolvedPhase,
  Stretch,
  TimeSource,
} from './types';
