import {SOLVED_CUBE, type Cube} from '../../../src/entities/Cube/model';
import {
  GIIKER,
  GIIKER_SLOTS,
} from '../../../src/features/SmartCube/model/protocols/giiker';
import {BATTERY_PERCENT, pack, type Firmware} from './firmware';

function piecesIn(
  cube: Cube,
  slots: number[][],
): {piece: number; twist: number}[] {
  const names = slots.map(slot =>
    slot.map(sticker => SOLVED_CUBE[sticker]).join(''),
  );
  return slots.map(slot => {
    const twiceRound = [...slot, ...slot]
      .map(sticker => cube[sticker])
      .join('');
    const home = names.findIndex(name => twiceRound.includes(name));
    return {piece: home + 1, twist: twiceRound.indexOf(names[home])};
  });
}

export const giiker: Firmware = {
  name: 'Giiker i3S',
  protocol: GIIKER,
  announce({cube, turns}) {
    const corners = piecesIn(cube, GIIKER_SLOTS.corners);
    const edges = piecesIn(cube, GIIKER_SLOTS.edges);
    const pieces = [corners, edges].map(kind => kind.map(({piece}) => piece));
    const twists = corners.map(({twist}, slot) =>
      [0, 2, 5, 7].includes(slot) ? 3 - twist : twist || 3,
    );
    const flips = edges.map(({twist}) => twist);
    const latest = turns
      .slice(0, 4)
      .flatMap(({move}) => [
        'BDLURF'.indexOf(move.family) + 1,
        move.amount & 3,
      ]);
    return pack(
      [],
      [0, 4, [...pieces[0], ...twists, ...pieces[1]]],
      [112, 1, flips],
      [128, 4, latest],
    );
  },
  answer: ([type]) =>
    type === 0xb5 ? Uint8Array.of(type, BATTERY_PERCENT) : null,
};
