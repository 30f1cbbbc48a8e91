import {toPieces, type Cube} from '../../../src/entities/Cube/model';
import {ganCipher} from '../../../src/features/SmartCube/model/protocols/gan/common';
import {GAN_GEN2} from '../../../src/features/SmartCube/model/protocols/gan/gen2';
import {
  GAN_GEN3,
  GAN_GEN4,
} from '../../../src/features/SmartCube/model/protocols/gan/gen3And4';
import {reversedOctets} from '../../../src/features/SmartCube/model/protocols/mac';
import {BATTERY_PERCENT, codeOf, latestTurns, pack} from './firmware';
import type {BitRun, Chip, Firmware} from './firmware';

const MAC = 'ab12345a7e31';
const cipher = ganCipher('GAN', MAC);
const manufacturerData = Uint8Array.of(1, 0, 0, 0, 0, ...reversedOctets(MAC));
const FACE_BITS: Record<string, number> = {
  U: 0x02,
  R: 0x20,
  F: 0x08,
  D: 0x01,
  L: 0x10,
  B: 0x04,
};

function stateRuns(cube: Cube, offsets: number[]): BitRun[] {
  const {cp, co, ep, eo} = toPieces(cube);
  return [cp, co, ep, eo].map((values, i) => [
    offsets[i],
    [3, 2, 4, 1][i],
    values.slice(0, -1),
  ]);
}

const sealed = (start: number[], ...runs: BitRun[]): Uint8Array =>
  cipher.encode(pack(start, ...runs));

const counterOf = ({turns}: Chip): number[] => [turns.length & 0xff, 0];

function turnRecord(chip: Chip): number[] {
  const [{move, cubeMs}] = chip.turns;
  const clock = [0, 8, 16, 24].map(shift => cubeMs >> shift);
  const turn = FACE_BITS[move.family] | (move.amount < 0 ? 0x40 : 0);
  return [0x01, 7, ...clock, ...counterOf(chip), turn];
}

/** Like the real cubes, it answers with zeros beyond the counter's wrap. */
function history(
  start: number[],
  request: Uint8Array,
  {turns}: Chip,
): Uint8Array {
  const newest = request[2];
  const codes = Array.from({length: Math.min(request[4], 28)}, (_, age) => {
    const turn = age <= newest && turns[(turns.length - newest + age) & 0xff];
    return turn ? codeOf('DUBFLR', turn.move) : 0;
  });
  const head = [...start, codes.length / 2 + 1, newest];
  return sealed(head, [8 * head.length, 4, codes]);
}

export const ganGen2: Firmware = {
  name: 'GAN12ui_7E31',
  protocol: GAN_GEN2,
  manufacturerData,
  announce(chip) {
    const {codes, gaps} = latestTurns(chip, 7, 'URFDLB');
    return sealed(
      [0x20],
      [4, 8, [chip.turns.length]],
      [12, 5, codes],
      [47, 16, gaps],
    );
  },
  answer(request, {cube, turns}) {
    const [type] = cipher.decode(request);
    if (type === 0x04) {
      return sealed(
        [0x40],
        [4, 8, [turns.length]],
        ...stateRuns(cube, [12, 33, 47, 91]),
      );
    }
    return type === 0x09 ? sealed([0x90, BATTERY_PERCENT]) : null;
  },
};

export const ganGen3: Firmware = {
  name: 'GANic2_7E31',
  protocol: GAN_GEN3,
  manufacturerData,
  announce: chip => sealed([0x55, ...turnRecord(chip)]),
  answer(request, chip) {
    const plain = cipher.decode(request);
    switch ((plain[0] << 8) | plain[1]) {
      case 0x6801:
        return sealed(
          [0x55, 0x02, 14, ...counterOf(chip)],
          ...stateRuns(chip.cube, [40, 61, 77, 121]),
        );
      case 0x6803:
        return history([0x55, 0x06], plain, chip);
      case 0x6807:
        return sealed([0x55, 0x10, 1, BATTERY_PERCENT]);
      default:
        return null;
    }
  },
};

export const ganGen4: Firmware = {
  name: 'GANi4_7E31',
  protocol: GAN_GEN4,
  manufacturerData,
  announce: chip => sealed(turnRecord(chip)),
  answer(request, chip) {
    const plain = cipher.decode(request);
    switch ((plain[0] << 8) | plain[3]) {
      case 0xdded:
        return sealed(
          [0xed, 14, ...counterOf(chip)],
          ...stateRuns(chip.cube, [32, 53, 69, 113]),
        );
      case 0xd100:
        return history([0xd1], plain, chip);
      case 0xddef:
        return sealed([0xef, 1, BATTERY_PERCENT]);
      default:
        return null;
    }
  },
};
