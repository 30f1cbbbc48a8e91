import {z} from 'zod';
import {USER_DATA_KINDS} from '../../../entities/UserData/model';
import {syncedRecordSchema, type SyncedRecord} from '../../../shared/database';
import type {Change} from './protocol';

const envelopeSchema = z.object({kind: z.string(), record: syncedRecordSchema});

export const keyOfChange = ({kind, record}: Change): string =>
  `${kind}/${record.id}`;

export function tombstone(id: string, deletedAt: number): SyncedRecord {
  return {id, updatedAt: deletedAt, deletedAt};
}

/** The last write wins. On a tie, the copy that the account has stays. */
export function supersedes(
  arriving: SyncedRecord,
  held: SyncedRecord | undefined,
): boolean {
  return !held || arriving.updatedAt > held.updatedAt;
}

function firstProblem({issues: [issue]}: z.ZodError): string {
  return `${issue.path.join('.') || 'change'}: ${issue.message}`;
}

/** The change with only its kind's own fields, or what is wrong with it. */
export function readChange(input: unknown): Change | string {
  const envelope = envelopeSchema.safeParse(input);
  if (!envelope.success) {
    return firstProblem(envelope.error);
  }
  const {kind, record} = envelope.data;
  const schema = USER_DATA_KINDS.find(({table}) => table === kind)?.schema;
  if (!schema) {
    return 'kind: Not a known kind';
  }
  if (record.deletedAt !== null) {
    return {kind, record: tombstone(record.id, record.updatedAt)};
  }
  const whole = schema.safeParse((input as Change).record);
  return whole.success ? {kind, record: whole.data} : firstProblem(whole.error);
}
