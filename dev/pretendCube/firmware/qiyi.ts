import {equalBytes, numberToBytesBE} from '@noble/ciphers/utils.js';
import {formatMove, type Move} from '../../../src/entities/Cube/model';
import {reversedOctets} from '../../../src/features/SmartCube/model/protocols/mac';
import {QIYI} from '../../../src/features/SmartCube/model/protocols/qiyi';
import {
  openQiyiFrame,
  sealQiyiFrame,
} from '../../../src/features/SmartCube/model/protocols/qiyiFrame';
import {BATTERY_PERCENT, type Chip, type Firmware} from './firmware';

const MAC = reversedOctets('cca3000019d4');
const MOVES = "L' L R' R D' D U' U F' F B' B".split(' ');
/** The real cubes use no more of their eleven slots. */
const SLOTS_USED = 9;

const clockOf = (cubeMs: number): number[] => [
  ...numberToBytesBE(Math.round(cubeMs * 1.6), 4),
];
const codeOf = (move: Move): number => MOVES.indexOf(formatMove(move)) + 1;

function stickersOf({cube}: Chip): number[] {
  const colour = (sticker: number): number => 'LRDUFB'.indexOf(cube[sticker]);
  return Array.from(
    {length: 27},
    (_, i) => colour(2 * i) + 16 * colour(2 * i + 1),
  );
}

export const qiyi: Firmware = {
  name: 'QY-QYSC-S-19D4       ',
  protocol: QIYI,
  manufacturerData: Uint8Array.of(0x04, 0x05, ...MAC),
  announce(chip) {
    const [{move, cubeMs}] = chip.turns;
    const slots = Array.from({length: 11}, (_, slot) => {
      const turn = 11 - slot <= SLOTS_USED && chip.turns[11 - slot];
      return turn
        ? [...clockOf(turn.cubeMs), codeOf(turn.move)]
        : Array<number>(5).fill(0xff);
    });
    const head = [0x03, ...clockOf(cubeMs), ...stickersOf(chip), codeOf(move)];
    return sealQiyiFrame([...head, BATTERY_PERCENT, ...slots.flat(), 0]);
  },
  answer(request, chip) {
    const frame = openQiyiFrame(request);
    const isHello = frame?.[2] === 0 && equalBytes(frame.subarray(-6), MAC);
    const head = [0x02, ...clockOf(chip.cubeMs), ...stickersOf(chip)];
    return isHello ? sealQiyiFrame([...head, 0, BATTERY_PERCENT]) : null;
  },
};
