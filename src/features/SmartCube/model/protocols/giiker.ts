import {applyMoves, SOLVED_CUBE} from '../../../../entities/Cube/model';
import type {Cube, Face, Move} from '../../../../entities/Cube/model';
import type {Protocol, Report} from './types';
import {batteryReport, bitFields, legalCube, standardUuid} from './wire';

const STATE = {
  service: standardUuid('aadb'),
  characteristic: standardUuid('aadc'),
};
const REPLY = {
  service: standardUuid('aaaa'),
  characteristic: standardUuid('aaab'),
};
const WRITE = {
  service: standardUuid('aaaa'),
  characteristic: standardUuid('aaac'),
};

const PACKET_SIZE = 20;
const BATTERY = 0xb5;
const MASKED = 0xa7;
const AMOUNTS: Partial<Record<number, number>> = {1: 1, 2: 2, 3: -1, 9: -2};
const MIRRORED_CORNERS = [0, 2, 5, 7];

// prettier-ignore
const MASK = [
  176, 81, 104, 224, 86, 137, 237, 119, 38, 26, 193, 161, 210, 126, 150, 81, 93, 13,
  236, 249, 89, 235, 88, 24, 113, 81, 214, 131, 130, 199, 2, 169, 39, 165, 171, 41,
];

/** The stickers of each slot, in Giiker's own order. */
// prettier-ignore
export const GIIKER_SLOTS = {
  corners: [
    [26, 15, 29], [20, 8, 9], [18, 38, 6], [24, 27, 44],
    [51, 35, 17], [45, 11, 2], [47, 0, 36], [53, 42, 33],
  ],
  edges: [
    [25, 28], [23, 12], [19, 7], [21, 41], [32, 16], [5, 10],
    [3, 37], [30, 43], [52, 34], [48, 14], [46, 1], [50, 39],
  ],
};

function unmasked(packet: Uint8Array): Uint8Array {
  if (packet[18] !== MASKED) {
    return packet;
  }
  const [first, second] = bitFields(packet, 8 * 19, 4, 2);
  return packet
    .subarray(0, 18)
    .map((byte, i) => byte + MASK[i + first] + MASK[i + second]);
}

function readState(plain: Uint8Array): Cube | null {
  const stickers = SOLVED_CUBE.split('');
  const place = (slots: number[][], pieces: number[], twists: number[]): void =>
    slots.forEach((slot, i) =>
      slot.forEach((_, side) => {
        const home = slots[pieces[i] - 1]?.[side];
        stickers[slot[(side + twists[i]) % slot.length]] = SOLVED_CUBE[home];
      }),
    );
  const cornerTwists = bitFields(plain, 32, 4, 8).map((twist, slot) =>
    MIRRORED_CORNERS.includes(slot) ? 2 * twist : twist,
  );
  place(GIIKER_SLOTS.corners, bitFields(plain, 0, 4, 8), cornerTwists);
  place(
    GIIKER_SLOTS.edges,
    bitFields(plain, 64, 4, 12),
    bitFields(plain, 112, 1, 12),
  );
  return legalCube(stickers);
}

/** The latest two turns, or four if the packet was not masked, oldest first. */
function readTurns(plain: Uint8Array): Move[] {
  return Array.from(plain.subarray(16))
    .reverse()
    .flatMap(byte => {
      const family = 'BDLURF'[(byte >> 4) - 1] as Face | undefined;
      const amount = AMOUNTS[byte & 0xf];
      return family && amount ? {family, amount} : [];
    });
}

/** The fewest of the latest turns that lead from one state to the other. */
function turnsBetween(
  before: Cube,
  after: Cube,
  latest: Move[],
): Move[] | undefined {
  return latest
    .map((_, age) => latest.slice(-1 - age))
    .find(moves => applyMoves(before, moves) === after);
}

export const GIIKER: Protocol = {
  namePrefixes: ['Gi', 'Mi Smart Magic Cube', 'Hi-'],
  notify: [STATE, REPLY],
  largestPacket: PACKET_SIZE,
  createDriver() {
    let known: Cube | null = null;
    return {
      greeting: [{channel: STATE}],
      stateRequest: {channel: STATE},
      batteryRequest: {channel: WRITE, bytes: Uint8Array.of(BATTERY)},
      receive({channel, bytes, arrivalMs, wasRead}) {
        if (channel.characteristic === REPLY.characteristic) {
          return bytes[0] === BATTERY && bytes.length > 1
            ? [batteryReport(bytes[1])]
            : [];
        }
        const plain = unmasked(bytes);
        const cube = bytes.length === PACKET_SIZE && readState(plain);
        if (!cube) {
          return [];
        }
        const before = known ?? cube;
        known = cube;
        const latest = before === cube ? [] : readTurns(plain);
        const moves = turnsBetween(before, cube, latest) ?? latest;
        const turns = moves.map((move, i): Report => ({
          type: 'turn',
          move,
          cubeMs: null,
          arrivalMs: i === moves.length - 1 && !wasRead ? arrivalMs : null,
        }));
        return [...turns, {type: 'state', cube}];
      },
    };
  },
};
