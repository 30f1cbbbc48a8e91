import {bytesToHex, hexToBytes} from '@noble/ciphers/utils.js';

/** A Bluetooth address as twelve lower-case hex digits. */
export type Mac = string;

/** Accepts any case, and the usual separators between the digits. */
export function parseMac(text: string): Mac | null {
  const digits = text
    .normalize('NFKC')
    .replace(/[\s:.\-\u200b-\u2015]/g, '')
    .toLowerCase();
  return /^[0-9a-f]{12}$/.test(digits) ? digits : null;
}

/** Last octet first, as the cubes send and expect it. */
export function reversedOctets(mac: Mac): Uint8Array {
  return hexToBytes(mac).reverse();
}

/** The address that starts at this offset, or from the end if it is negative. */
export function advertisedMacs(data: Uint8Array, offset: number): Mac[] {
  const octets = data.slice(offset).slice(0, 6);
  return octets.length === 6 ? [bytesToHex(octets.reverse())] : [];
}

/** Some cubes end their name with the last two octets of their address. */
export function macsFromName(name: string, prefixes: readonly string[]): Mac[] {
  return prefixes.flatMap(
    prefix => parseMac(prefix + name.trim().slice(-4)) ?? [],
  );
}
