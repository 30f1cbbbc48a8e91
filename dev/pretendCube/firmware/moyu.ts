import {FACES} from '../../../src/entities/Cube/model';
import {
  MOYU,
  moyuCipher,
} from '../../../src/features/SmartCube/model/protocols/moyu';
import {
  BATTERY_PERCENT,
  latestTurns,
  pack,
  type BitRun,
  type Firmware,
} from './firmware';

const ORDER = 'FBUDLR';
const cipher = moyuCipher('cf3016004b2c');

export const moyu: Firmware = {
  name: 'WCU_MY32_4B2C',
  protocol: MOYU,
  announce(chip) {
    const {codes, gaps} = latestTurns(chip, 5, ORDER);
    return cipher.encode(
      pack([0xa5], [8, 16, gaps], [88, 8, [chip.turns.length]], [96, 5, codes]),
    );
  },
  answer(request, {cube, turns}) {
    const [type] = cipher.decode(request);
    if (type === 0xa3) {
      const faces = FACES.map((face, i): BitRun => [
        8 + 24 * ORDER.indexOf(face),
        3,
        [0, 1, 2, 3, 5, 6, 7, 8].map(sticker =>
          ORDER.indexOf(cube[9 * i + sticker]),
        ),
      ]);
      return cipher.encode(pack([type], ...faces, [152, 8, [turns.length]]));
    }
    return type === 0xa4 ? cipher.encode(pack([type, BATTERY_PERCENT])) : null;
  },
};
