import {sql} from 'kysely';
import type {Context} from './context';
import {keyedHash} from './keyedHash';
import {Refusal} from './Refusal';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

const RATE_LIMITS = {
  codesPerAddressHourly: {most: 5, windowMs: HOUR_MS},
  codesPerAddressDaily: {most: 15, windowMs: 24 * HOUR_MS},
  codesPerIp: {most: 100, windowMs: HOUR_MS},
  authRequestsPerIp: {most: 600, windowMs: MINUTE_MS},
  requestsPerAccount: {most: 1200, windowMs: MINUTE_MS},
  exportsPerAccount: {most: 10, windowMs: HOUR_MS},
};

/** Counts one use by `subject`, and refuses it when the window is full. */
export async function countUse(
  {store, secret, now}: Context,
  limit: keyof typeof RATE_LIMITS,
  subject: string,
): Promise<void> {
  const {most, windowMs} = RATE_LIMITS[limit];
  const time = now();
  const isOver = sql`rate_limits.expires_at <= ${time}`;
  const {uses, expires_at} = await store
    .insertInto('rate_limits')
    .values({
      key: keyedHash(secret, limit, subject),
      uses: 1,
      expires_at: time + windowMs,
    })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({
        uses: sql`case when ${isOver} then 1 else rate_limits.uses + 1 end`,
        expires_at: sql`case when ${isOver} then excluded.expires_at else rate_limits.expires_at end`,
      }),
    )
    .returning(['uses', 'expires_at'])
    .executeTakeFirstOrThrow();
  if (uses > most) {
    const seconds = Math.ceil((expires_at - time) / 1000);
    throw new Refusal('tooManyRequests', `Try again in ${seconds} s.`, seconds);
  }
}
