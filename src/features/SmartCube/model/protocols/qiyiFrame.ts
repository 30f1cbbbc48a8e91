import {ecb} from '@noble/ciphers/aes.js';
import {hexToBytes} from '@noble/ciphers/utils.js';
import crc16modbus from 'crc/calculators/crc16modbus';
import {AES_BLOCK} from './cipher';
import {zeroFilled} from './wire';

const START = 0xfe;
const KEY = hexToBytes('57b1f9abcd5ae8a79cb98ce7578c5108');

export function sealQiyiFrame(body: readonly number[]): Uint8Array {
  const start = Uint8Array.from([START, body.length + 4, ...body]);
  const crc = crc16modbus(start);
  const frame = [...start, crc & 0xff, crc >> 8];
  const size = Math.ceil(frame.length / AES_BLOCK) * AES_BLOCK;
  return ecb(KEY, {disablePadding: true}).encrypt(zeroFilled(frame, size));
}

/** The frame without its CRC and padding, or null if it is not a sound one. */
export function openQiyiFrame(packet: Uint8Array): Uint8Array | null {
  if (packet.length % AES_BLOCK !== 0) {
    return null;
  }
  const plain = ecb(KEY, {disablePadding: true}).decrypt(packet);
  const frame = plain.subarray(0, plain[1]);
  // Taken over a frame and its own CRC, the CRC is zero.
  const isSound = frame[0] === START && crc16modbus(frame) === 0;
  return isSound ? frame.subarray(0, -2) : null;
}
