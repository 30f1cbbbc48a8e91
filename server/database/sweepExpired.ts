import type {Store} from './tables';

export async function sweepExpired(store: Store, now: number): Promise<void> {
  for (const table of ['sign_in_codes', 'rate_limits', 'logins'] as const) {
    await store.deleteFrom(table).where('expires_at', '<=', now).execute();
  }
}
