import {createHmac} from 'node:crypto';

/** Keyed, because a plain hash of six digits or of an address is soon guessed. */
export function keyedHash(secret: Uint8Array, ...parts: string[]): string {
  return createHmac('sha256', secret)
    .update(JSON.stringify(parts))
    .digest('base64url');
}
