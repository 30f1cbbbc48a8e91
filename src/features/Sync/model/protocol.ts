import {z} from 'zod';
import {momentSchema, type SyncedRecord} from '../../../shared/database';

/** Lengths count characters of JSON, and one takes at most three bytes. */
export const SYNC_LIMITS = {
  pageChanges: 1000,
  pageLength: 1_000_000,
  recordLength: 128_000,
  bodyBytes: 4 * 1024 * 1024,
};

/** A deleted record has no fields but its id and its times. */
export interface Change {
  kind: string;
  record: SyncedRecord;
}

const cursorSchema = z.int().min(0);

/** Each is checked alone, so that a bad one does not block the rest. */
const changesSchema = z.array(z.unknown()).max(SYNC_LIMITS.pageChanges);

export const pullRequestSchema = z.object({
  since: z.coerce.number().pipe(cursorSchema).default(0),
});

export const pullReplySchema = z.object({
  changes: changesSchema,
  cursor: cursorSchema,
  hasMore: z.boolean(),
  serverTime: momentSchema,
});

export const pushRequestSchema = z.object({
  since: cursorSchema.default(0),
  changes: changesSchema,
});

export const pushReplySchema = z.object({
  /** Past this push if nothing else came after `since`; otherwise `since`. */
  cursor: cursorSchema,
  /** The server's copy of each record that it did not store as sent. */
  current: changesSchema,
  refused: z.array(z.object({index: z.int(), reason: z.string()})),
});

export type PullReply = z.infer<typeof pullReplySchema>;
export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PushReply = z.infer<typeof pushReplySchema>;
