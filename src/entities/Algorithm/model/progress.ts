import {selectRecords, type Reader} from '../../../shared/database';
import {ALL_CASES} from './cases';
import {REVIEW_CARDS, standardAlgId, USER_ALGS} from './records';
import type {ReviewCard, Status, UserAlg} from './records';
import type {AlgCase} from './types';

/** What the user has done with a case. */
export interface CaseProgress {
  algCase: AlgCase;
  status: Status;
  ownAlgs: UserAlg[];
  primaryAlg: string;
  /** Null until the case is first graded. */
  card: ReviewCard | null;
}

/** Every case, in the library's order. */
export async function readProgress(reader: Reader): Promise<CaseProgress[]> {
  const algs = await selectRecords(
    reader,
    USER_ALGS,
    'WHERE deletedAt IS NULL ORDER BY length(alg), alg',
  );
  const cards = await selectRecords(reader, REVIEW_CARDS);

  return ALL_CASES.map(algCase => {
    const rows = algs.filter(row => row.caseId === algCase.id);
    const standard = rows.find(row => row.id === standardAlgId(algCase.id));
    const ownAlgs = rows.filter(row => row !== standard);
    // Two phones may each have chosen one; the later choice stands.
    const [primary] = ownAlgs
      .filter(row => row.isPrimary)
      .sort((a, b) => b.updatedAt - a.updatedAt);
    return {
      algCase,
      status: standard?.status ?? 'notStarted',
      ownAlgs,
      primaryAlg: primary?.alg ?? algCase.defaultAlg,
      card: cards.find(card => card.caseId === algCase.id) ?? null,
    };
  });
}
