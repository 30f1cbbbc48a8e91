export {phasesOf, reconstruct, storedPhases} from './reconstruct';
export {shareText} from './shareText';
export type {
  PhaseCase,
  Reconstruction,
  ReconstructionInput,
  TimeSource,
} from './types';
