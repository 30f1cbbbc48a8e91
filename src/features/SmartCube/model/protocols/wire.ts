import {centresOf, FACES, isValidCube} from '../../../../entities/Cube/model';
import type {Cube, Face, Move} from '../../../../entities/Cube/model';
import type {Report} from './types';

/** The full form of a four-digit GATT id. */
export function standardUuid(id: string): string {
  return `0000${id}-0000-1000-8000-00805f9b34fb`;
}

/** Bit 0 is the top bit of the first byte. */
export function bits(bytes: Uint8Array, offset: number, width: number): number {
  let value = 0;
  for (let bit = offset; bit < offset + width; bit++) {
    value = value * 2 + ((bytes[bit >> 3] >> (7 - (bit & 7))) & 1);
  }
  return value;
}

export function bitFields(
  bytes: Uint8Array,
  offset: number,
  width: number,
  count: number,
): number[] {
  return Array.from({length: count}, (_, field) =>
    bits(bytes, offset + field * width, width),
  );
}

export function zeroFilled(start: ArrayLike<number>, size: number): Uint8Array {
  const bytes = new Uint8Array(size);
  bytes.set(start);
  return bytes;
}

/** Most cubes send twice the face's index, plus one for anticlockwise. */
export function moveOfCode(faceOrder: string, code: number): Move | null {
  const family = faceOrder[code >> 1] as Face | undefined;
  return family ? {family, amount: code & 1 ? -1 : 1} : null;
}

/** Null unless turning can reach it, which is how a wrong key shows. */
export function legalCube(stickers: readonly string[]): Cube | null {
  const cube = stickers.join('');
  const hasCentresHome = centresOf(cube).join('') === FACES.join('');
  return hasCentresHome && isValidCube(cube) ? cube : null;
}

export function batteryReport(percent: number): Report {
  return {type: 'battery', percent: Math.min(100, percent)};
}

/** A packet this few turns behind is an old one, not a counter gone round. */
const STALE_TURNS = 16;

/** How far an 8-bit turn counter is ahead of another; negative if behind. */
export function turnsAhead(counter: number, of: number): number {
  return ((counter - of + STALE_TURNS) & 0xff) - STALE_TURNS;
}
