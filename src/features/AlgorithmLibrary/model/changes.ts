import {
  ownAlgId,
  standardAlgId,
  USER_ALGS,
} from '../../../entities/Algorithm/model';
import type {AlgCase, Status, UserAlg} from '../../../entities/Algorithm/model';
import {
  saveRecords,
  selectRecords,
  type Transaction,
} from '../../../shared/database';

export function setStatus(
  tx: Transaction,
  {id: caseId, defaultAlg}: AlgCase,
  status: Status,
): Promise<void> {
  const id = standardAlgId(caseId);
  return saveRecords(tx, USER_ALGS, [
    {id, caseId, alg: defaultAlg, status, isPrimary: false},
  ]);
}

/** Makes an algorithm the case's primary one, adding it if it is new. */
export async function chooseAlg(
  tx: Transaction,
  {id: caseId, defaultAlg}: AlgCase,
  alg: string,
): Promise<void> {
  const replaced = await selectRecords(
    tx,
    USER_ALGS,
    'WHERE caseId = ? AND alg != ? AND isPrimary AND deletedAt IS NULL',
    [caseId, alg],
  );
  await saveRecords(
    tx,
    USER_ALGS,
    replaced.map(row => ({...row, isPrimary: false})),
  );
  if (alg !== defaultAlg) {
    const id = ownAlgId(caseId, alg);
    await saveRecords(tx, USER_ALGS, [
      {id, caseId, alg, status: 'notStarted', isPrimary: true},
    ]);
  }
}

export function removeAlg(tx: Transaction, row: UserAlg): Promise<void> {
  return saveRecords(tx, USER_ALGS, [{...row, deletedAt: tx.now}]);
}

export function restoreAlg(tx: Transaction, row: UserAlg): Promise<void> {
  return saveRecords(tx, USER_ALGS, [row]);
}
