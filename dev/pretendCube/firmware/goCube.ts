import {GO_CUBE} from '../../../src/features/SmartCube/model/protocols/goCube';
import {BATTERY_PERCENT, codeOf, type Firmware} from './firmware';

const ORDER = 'BFUDRL';
const STICKER_ORDERS: Record<string, number[]> = {
  U: [4, 6, 3, 0, 1, 2, 5, 8, 7],
  D: [4, 2, 5, 8, 7, 6, 3, 0, 1],
  side: [4, 0, 1, 2, 5, 8, 7, 6, 3],
};

function frame(type: number, payload: number[]): Uint8Array {
  const bytes = [0x2a, payload.length + 4, type, ...payload];
  return Uint8Array.of(
    ...bytes,
    bytes.reduce((sum, byte) => sum + byte),
    0x0d,
    0x0a,
  );
}

export const goCube: Firmware = {
  name: 'GoCube_62A0',
  protocol: GO_CUBE,
  announce({turns}) {
    const [{move}] = turns;
    const quarters = turns
      .filter(turn => turn.move.family === move.family)
      .reduce((sum, turn) => sum + turn.move.amount, 0);
    return frame(0x01, [codeOf(ORDER, move), 3 * (quarters & 3)]);
  },
  answer([type], {cube}) {
    if (type === 0x33) {
      const stickers = [...ORDER].flatMap(face =>
        (STICKER_ORDERS[face] ?? STICKER_ORDERS.side).map(sticker =>
          ORDER.indexOf(cube[9 * 'URFDLB'.indexOf(face) + sticker]),
        ),
      );
      return frame(0x02, [...stickers, 0, 0, 0, 0, 0, 0]);
    }
    return type === 0x32 ? frame(0x05, [BATTERY_PERCENT]) : null;
  },
};
