import type {Cube, Move} from '../../../src/entities/Cube/model';
import type {Protocol} from '../../../src/features/SmartCube/model/protocols/types';

export const BATTERY_PERCENT = 87;

/** What a cube's chip knows. The number of turns is its counter. */
export interface Chip {
  cube: Cube;
  /** Quarter turns, the newest first. */
  turns: readonly {move: Move; cubeMs: number}[];
  cubeMs: number;
}

/** The cube's side of a protocol. */
export interface Firmware {
  name: string;
  protocol: Protocol;
  manufacturerData?: Uint8Array;
  /** The notification of the newest turn. */
  announce(chip: Chip): Uint8Array;
  answer(request: Uint8Array, chip: Chip): Uint8Array | null;
}

export type BitRun = [offset: number, width: number, values: readonly number[]];

/** Twenty bytes: these leading ones, and these runs of bit fields. */
export function pack(start: readonly number[], ...runs: BitRun[]): Uint8Array {
  const bytes = new Uint8Array(20);
  bytes.set(start);
  for (const [offset, width, values] of runs) {
    for (let bit = 0; bit < width * values.length; bit++) {
      const isSet =
        (values[Math.floor(bit / width)] >> (width - 1 - (bit % width))) & 1;
      bytes[(offset + bit) >> 3] |= isSet << (7 - ((offset + bit) & 7));
    }
  }
  return bytes;
}

export function codeOf(faceOrder: string, {family, amount}: Move): number {
  return 2 * faceOrder.indexOf(family) + (amount < 0 ? 1 : 0);
}

/** The codes of the latest turns, and the time before each. */
export function latestTurns(
  {turns}: Chip,
  count: number,
  faceOrder: string,
): {codes: number[]; gaps: number[]} {
  const latest = turns.slice(0, count);
  return {
    codes: latest.map(({move}) => codeOf(faceOrder, move)),
    gaps: latest.map(({cubeMs}, age) =>
      Math.min(0xffff, cubeMs - (turns[age + 1]?.cubeMs ?? 0)),
    ),
  };
}
