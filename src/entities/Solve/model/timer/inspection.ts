import type {Penalty} from '../solve';
import type {InspectionStage} from './types';

/** When each stage begins. The penalties are WCA Regulations A4d1 and A4d2. */
export const STAGE_FROM_MS: Record<InspectionStage, number> = {
  early: 0,
  eight: 8000,
  twelve: 12000,
  plus2: 15000,
  dnf: 17000,
};

const LATEST_FIRST: InspectionStage[] = ['dnf', 'plus2', 'twelve', 'eight'];

export function stageAt(inspectionMs: number): InspectionStage {
  const reached = LATEST_FIRST.find(
    stage => inspectionMs >= STAGE_FROM_MS[stage],
  );
  return reached ?? 'early';
}

export function inspectionPenalty(inspectionMs: number | null): Penalty {
  const stage = stageAt(inspectionMs ?? 0);
  return stage === 'plus2' || stage === 'dnf' ? stage : 'none';
}

/** Whole ms, truncated. The microsecond absorbs floating-point error. */
export function elapsedMs(from: number, to: number): number {
  return Math.max(0, Math.floor(to - from + 0.001));
}
