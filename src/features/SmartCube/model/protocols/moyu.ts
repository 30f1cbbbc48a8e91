import {FACES} from '../../../../entities/Cube/model';
import type {Cube} from '../../../../entities/Cube/model';
import {createPacketCipher, type PacketCipher} from './cipher';
import {advertisedMacs, macsFromName, type Mac} from './mac';
import {createRecentTurns} from './recentTurns';
import type {Protocol, Request} from './types';
import {
  batteryReport,
  bitFields,
  bits,
  legalCube,
  moveOfCode,
  zeroFilled,
} from './wire';

const service = '0783b03e-7735-b5a0-1760-a305d2795cb0';
const NOTIFY = {
  service,
  characteristic: '0783b03e-7735-b5a0-1760-a305d2795cb1',
};
const WRITE = {service, characteristic: '0783b03e-7735-b5a0-1760-a305d2795cb2'};

const PACKET_SIZE = 20;
const TYPE = {info: 0xa1, state: 0xa3, battery: 0xa4, turns: 0xa5};
const FACE_ORDER = 'FBUDLR';
const MAC_PREFIXES = ['cf301600', 'cf301602', 'cf301601'];

export function moyuCipher(mac: Mac): PacketCipher {
  const key = '15773a5c670e2d1f17672a139b675257';
  const iv = '11232625862a2c3b55067f317e672157';
  return createPacketCipher({key, iv}, mac);
}

function readState(plain: Uint8Array): Cube | null {
  return legalCube(
    FACES.flatMap(face => {
      const ring = bitFields(
        plain,
        8 + 24 * FACE_ORDER.indexOf(face),
        3,
        8,
      ).map(colour => FACE_ORDER[colour]);
      return [...ring.slice(0, 4), face, ...ring.slice(4)];
    }),
  );
}

export const MOYU: Protocol = {
  namePrefixes: ['WCU_MY3'],
  notify: [NOTIFY],
  largestPacket: PACKET_SIZE,
  guessMacs: ({name, manufacturerData}) => [
    ...advertisedMacs(manufacturerData, -6),
    ...advertisedMacs(manufacturerData, 4),
    ...macsFromName(name, MAC_PREFIXES),
  ],
  createDriver({mac}) {
    const cipher = moyuCipher(mac);
    const request = (type: number): Request => ({
      channel: WRITE,
      bytes: cipher.encode(zeroFilled([type], PACKET_SIZE)),
    });
    const stateRequest = request(TYPE.state);
    const batteryRequest = request(TYPE.battery);
    const opening = [request(TYPE.info), stateRequest, batteryRequest];
    const recent = createRecentTurns(stateRequest);

    return {
      // Some units stay quiet until they have heard the opening twice.
      greeting: [...opening, ...opening],
      stateRequest,
      batteryRequest,
      receive({bytes, arrivalMs}) {
        if (bytes.length !== PACKET_SIZE) {
          return [];
        }
        const plain = cipher.decode(bytes);
        switch (plain[0]) {
          case TYPE.turns: {
            const turns = bitFields(plain, 96, 5, 5).map((code, age) => ({
              move: moveOfCode(FACE_ORDER, code),
              gapMs: bits(plain, 8 + 16 * age, 16),
            }));
            return recent.onTurns(plain[11], turns, arrivalMs);
          }
          case TYPE.state:
            return recent.onState(plain[19], readState(plain));
          case TYPE.battery:
            return [batteryReport(plain[1])];
          default:
            return [];
        }
      },
    };
  },
};
