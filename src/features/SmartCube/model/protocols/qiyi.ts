import type {Cube, Move} from '../../../../entities/Cube/model';
import {advertisedMacs, macsFromName, reversedOctets} from './mac';
import {openQiyiFrame, sealQiyiFrame} from './qiyiFrame';
import type {Protocol, Report, Request} from './types';
import {batteryReport, bits, legalCube, moveOfCode, standardUuid} from './wire';

const CHANNEL = {
  service: standardUuid('fff0'),
  characteristic: standardUuid('fff6'),
};

const HELLO = [
  0x00, 0x6b, 0x01, 0x00, 0x00, 0x22, 0x06, 0x00, 0x02, 0x08, 0x00,
];
const TYPE = {hello: 0x02, turn: 0x03};
const AT = {
  type: 2,
  clock: 3,
  stickers: 7,
  code: 34,
  battery: 35,
  slots: 36,
  wantsAck: 91,
};
const FACE_ORDER = 'LRDUFB';
const SLOT_SIZE = 5;
const TICKS_PER_MS = 1.6;
const MAC_PREFIXES = {
  'QY-QYSC-S': ['cca30000', 'cca30001'],
  'QY-QYSC-A': ['cca20000'],
  'XMD-TornadoV4-i': ['cca60000'],
};

function readState(frame: Uint8Array): Cube | null {
  // The low nibble of each byte comes first.
  const colourAt = (sticker: number): number =>
    bits(frame, 8 * AT.stickers + 4 * (sticker ^ 1), 4);
  return legalCube(Array.from({length: 54}, (_, i) => FACE_ORDER[colourAt(i)]));
}

/** The 32-bit clock at this byte, carried on from a nearby time if it has wrapped. */
function readTicks(frame: Uint8Array, at: number, near: number): number {
  return near + ((bits(frame, 8 * at, 32) - near) | 0);
}

/** Of the frame's own turn and the others that it carries, the new ones. */
function turnsAfter(
  since: number,
  frame: Uint8Array,
): {move: Move; ticks: number}[] {
  const entries = [];
  const end = Math.min(frame.length, AT.wantsAck);
  for (let slot = AT.slots; slot + SLOT_SIZE <= end; slot += SLOT_SIZE) {
    entries.push({ticks: readTicks(frame, slot, since), code: frame[slot + 4]});
  }
  entries.push({
    ticks: readTicks(frame, AT.clock, since),
    code: frame[AT.code],
  });
  return entries
    .flatMap(({ticks, code}, i, all) => {
      const move = moveOfCode(FACE_ORDER, (code - 1) ^ 1);
      const isFirst =
        i ===
        all.findIndex(other => other.ticks === ticks && other.code === code);
      return move && isFirst && ticks > since ? {move, ticks} : [];
    })
    .sort((a, b) => a.ticks - b.ticks);
}

export const QIYI: Protocol = {
  namePrefixes: ['QY-QYSC', 'XMD-TornadoV4-i'],
  notify: [CHANNEL],
  largestPacket: 96,
  guessMacs: ({name, manufacturerData: data}) => [
    ...(data[0] === 0x04 && data[1] === 0x05 ? advertisedMacs(data, 2) : []),
    ...Object.entries(MAC_PREFIXES).flatMap(([model, prefixes]) =>
      name.startsWith(model) ? macsFromName(name, prefixes) : [],
    ),
  ],
  createDriver({mac}) {
    const request = (body: number[]): Request => ({
      channel: CHANNEL,
      bytes: sealQiyiFrame(body),
    });
    const hello = request([...HELLO, ...reversedOctets(mac)]);
    let handledTicks: number | null = null;
    let reported: Cube | null = null;
    let doubted: Cube | null = null;

    function onHello(frame: Uint8Array, cube: Cube, clock: number): Report[] {
      if (clock < (handledTicks ?? clock)) {
        return [];
      }
      if (cube !== reported) {
        // The next turn's frame would bring the missed ones, with their times.
        if (reported && cube !== doubted) {
          doubted = cube;
          return [{type: 'unsettled'}];
        }
        handledTicks = clock;
      }
      return accept(frame, cube);
    }

    function onTurn(
      frame: Uint8Array,
      cube: Cube,
      clock: number,
      arrivalMs: number,
    ): Report[] {
      const turns = turnsAfter(handledTicks ?? clock, frame);
      handledTicks = turns[turns.length - 1]?.ticks ?? handledTicks ?? clock;
      const reports = turns.map(({move, ticks}, i): Report => ({
        type: 'turn',
        move,
        cubeMs: ticks / TICKS_PER_MS,
        arrivalMs: i === turns.length - 1 ? arrivalMs : null,
      }));
      return clock === handledTicks
        ? [...reports, ...accept(frame, cube)]
        : reports;
    }

    function accept(frame: Uint8Array, cube: Cube): Report[] {
      reported = cube;
      doubted = null;
      return [{type: 'state', cube}, batteryReport(frame[AT.battery])];
    }

    return {
      greeting: [hello],
      stateRequest: hello,
      receive({bytes, arrivalMs}) {
        const frame = openQiyiFrame(bytes);
        const cube = frame && frame.length >= AT.slots && readState(frame);
        if (!cube) {
          return [];
        }
        const clock = readTicks(frame, AT.clock, handledTicks ?? 0);
        const ack = (): Report => ({
          type: 'request',
          request: request([...frame.subarray(AT.type, AT.stickers)]),
        });
        switch (frame[AT.type]) {
          case TYPE.hello:
            return [...onHello(frame, cube, clock), ack()];
          case TYPE.turn: {
            const reports = onTurn(frame, cube, clock, arrivalMs);
            return frame[AT.wantsAck] ? [...reports, ack()] : reports;
          }
          default:
            return [];
        }
      },
    };
  },
};
