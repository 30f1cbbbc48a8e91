import {equalBytes} from '@noble/ciphers/utils.js';
import {FACES} from '../../../../entities/Cube/model';
import type {Cube, Face} from '../../../../entities/Cube/model';
import type {Protocol, Report, Request} from './types';
import {batteryReport, bitFields, legalCube, moveOfCode} from './wire';

const service = '6e400001-b5a3-f393-e0a9-e50e24dcca9e';
const NOTIFY = {
  service,
  characteristic: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
};
const WRITE = {service, characteristic: '6e400002-b5a3-f393-e0a9-e50e24dcca9e'};

const ASK_BATTERY: Request = {channel: WRITE, bytes: Uint8Array.of(0x32)};
const ASK_STATE: Request = {channel: WRITE, bytes: Uint8Array.of(0x33)};
const START = 0x2a;
const TYPE = {turns: 0x01, state: 0x02, battery: 0x05};
const FACE_ORDER = 'BFUDRL';
const CLOCKWISE_RING = [0, 1, 2, 5, 8, 7, 6, 3];
const RING_START: Partial<Record<Face, number>> = {U: 6, D: 2};

function payloadOf(frame: Uint8Array): Uint8Array | null {
  const sum = frame.subarray(0, -3).reduce((total, byte) => total + byte, 0);
  const isSound =
    frame.length > 6 &&
    frame[0] === START &&
    frame[1] === frame.length - 2 &&
    frame[frame.length - 3] === (sum & 0xff);
  return isSound ? frame.subarray(3, -3) : null;
}

function readState(payload: Uint8Array): Cube | null {
  return legalCube(
    FACES.flatMap(face => {
      const centre = 9 * FACE_ORDER.indexOf(face);
      const stickers: string[] = Array(9).fill(FACE_ORDER[payload[centre]]);
      for (let step = 0; step < 8; step++) {
        const position = CLOCKWISE_RING[(step + (RING_START[face] ?? 0)) % 8];
        stickers[position] = FACE_ORDER[payload[centre + 1 + step]];
      }
      return stickers;
    }),
  );
}

/** Pairs of a turn's code and the angle at which it left the centre. */
function readTurns(payload: Uint8Array, arrivalMs: number): Report[] {
  return bitFields(payload, 0, 16, payload.length >> 1).flatMap(pair => {
    const move = moveOfCode(FACE_ORDER, pair >> 8);
    return move ? {type: 'turn', move, cubeMs: null, arrivalMs} : [];
  });
}

export const GO_CUBE: Protocol = {
  namePrefixes: ['GoCube', 'Rubiks'],
  notify: [NOTIFY],
  largestPacket: 66,
  createDriver() {
    let lastTurns: Uint8Array = new Uint8Array();
    return {
      greeting: [ASK_STATE],
      stateRequest: ASK_STATE,
      batteryRequest: ASK_BATTERY,
      receive({bytes, arrivalMs}) {
        const payload = payloadOf(bytes);
        if (!payload) {
          return [];
        }
        switch (bytes[2]) {
          case TYPE.turns: {
            // The same turn made again would leave the centre at another angle.
            const isRepeat = equalBytes(payload, lastTurns);
            lastTurns = payload;
            return isRepeat ? [] : readTurns(payload, arrivalMs);
          }
          case TYPE.state: {
            const cube = readState(payload);
            return cube ? [{type: 'state', cube}] : [];
          }
          case TYPE.battery:
            return [batteryReport(payload[0])];
          default:
            return [];
        }
      },
    };
  },
};
