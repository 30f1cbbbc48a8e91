import {tombstone, type Change} from '../../src/features/Sync/model';
import type {Tables} from '../database/tables';

export type StoredChange = Omit<Tables['records'], 'user_id'>;

export function toStored({kind, record}: Change, seq: number): StoredChange {
  const {id, updatedAt, deletedAt, ...rest} = record;
  const fields = deletedAt === null ? JSON.stringify(rest) : null;
  return {kind, id, seq, changed_at: updatedAt, fields};
}

export function fromStored(row: StoredChange): Change {
  const {kind, id, changed_at: changedAt, fields} = row;
  const record =
    fields === null
      ? tombstone(id, changedAt)
      : {id, updatedAt: changedAt, deletedAt: null, ...JSON.parse(fields)};
  return {kind, record};
}
