import {cbc} from '@noble/ciphers/aes.js';
import {hexToBytes} from '@noble/ciphers/utils.js';
import {reversedOctets, type Mac} from './mac';

export const AES_BLOCK = 16;

export interface BaseKey {
  key: string;
  iv: string;
}

export interface PacketCipher {
  encode(plain: Uint8Array): Uint8Array;
  decode(packet: Uint8Array): Uint8Array;
}

function salted(hex: string, mac: Mac): Uint8Array {
  const bytes = hexToBytes(hex);
  reversedOctets(mac).forEach((octet, i) => {
    // The cubes really do use 255 here, not 256.
    bytes[i] = (bytes[i] + octet) % 255;
  });
  return bytes;
}

/**
 * GAN and MoYu encrypt a packet's first 16 bytes and then, overlapping them,
 * its last 16, each as a CBC message of one block.
 */
export function createPacketCipher(base: BaseKey, mac: Mac): PacketCipher {
  const key = salted(base.key, mac);
  const iv = salted(base.iv, mac);

  function run(
    direction: 'encrypt' | 'decrypt',
    input: Uint8Array,
  ): Uint8Array {
    const bytes = Uint8Array.from(input);
    const starts =
      bytes.length > AES_BLOCK ? [0, bytes.length - AES_BLOCK] : [0];
    for (const start of direction === 'encrypt' ? starts : starts.reverse()) {
      const block = bytes.slice(start, start + AES_BLOCK);
      bytes.set(cbc(key, iv, {disablePadding: true})[direction](block), start);
    }
    return bytes;
  }

  return {
    encode: plain => run('encrypt', plain),
    decode: packet => run('decrypt', packet),
  };
}
