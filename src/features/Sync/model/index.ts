export {keyOfChange, tombstone} from './changes';
export {enterAccount, findMergeOffer, type MergeOffer} from './enterAccount';
export {judgePush} from './judgePush';
export {clearPhone, deleteAccount, signOut} from './leaveAccount';
export {countBacklog, retryRefused, type Backlog} from './outbox';
export {BOOKKEEPING, SYNC_PROGRESS} from './progress';
export {
  pullRequestSchema,
  pushRequestSchema,
  SYNC_LIMITS,
  type Change,
  type PullReply,
  type PushReply,
  type PushRequest,
} from './protocol';
export {createScheduler, type SyncState} from './scheduler';
export {syncOnce} from './syncOnce';
