import {createView} from '@noble/ciphers/utils.js';
import type {Move} from '../../../../../entities/Cube/model';
import {AES_BLOCK} from '../cipher';
import type {Protocol, Report, Request} from '../types';
import {
  batteryReport,
  bitFields,
  moveOfCode,
  standardUuid,
  zeroFilled,
} from '../wire';
import {GAN_FAMILY, ganCipher, readGanState} from './common';
import {createTurnQueue} from './turnQueue';

/** Both generations send records of a type, a length and the same fields. */
interface Dialect {
  service: string;
  notify: string;
  write: string;
  /** What comes before the record in every packet. */
  header: number[];
  requestSize: number;
  ask: Record<'state' | 'battery' | 'history', number[]>;
  type: Record<'state' | 'battery' | 'history' | 'goodbye', number>;
  batteryAt(length: number): number;
}

const TURN_TYPE = 0x01;
const TURN_SIZE = 9;
const FACE_ORDER = 'DUBFLR';
const STATE_LAYOUT = {cp: 32, co: 53, ep: 69, eo: 113};

/** The direction is in the top two bits, and the face is one bit of the rest. */
function moveOfTurnByte(byte: number): Move | null {
  const face = [1, 2, 4, 8, 16, 32].indexOf(byte & 0x3f);
  const direction = byte >> 6;
  return direction > 1 ? null : moveOfCode(FACE_ORDER, 2 * face + direction);
}

/** The two turns of a slice can share a packet. */
function turnRecords(record: Uint8Array): Uint8Array[] {
  const second = record.subarray(TURN_SIZE);
  const isTurn = second.length >= TURN_SIZE && second[0] === TURN_TYPE;
  return isTurn ? [record, second] : [record];
}

function protocolOf(dialect: Dialect): Protocol {
  const {service, header, ask, type} = dialect;
  return {
    ...GAN_FAMILY,
    notify: [{service, characteristic: dialect.notify}],
    createDriver({name, mac}) {
      const cipher = ganCipher(name, mac);
      const request = (body: number[]): Request => ({
        channel: {service, characteristic: dialect.write},
        bytes: cipher.encode(zeroFilled(body, dialect.requestSize)),
      });
      const stateRequest = request(ask.state);
      const queue = createTurnQueue((newest, count) =>
        request([...ask.history, newest, 0, count, 0]),
      );

      const onTurns = (records: Uint8Array[], arrivalMs: number): Report[] =>
        records.flatMap((record, i) => {
          const move = moveOfTurnByte(record[8]);
          return move
            ? queue.onTurn(record[6], {
                type: 'turn',
                move,
                cubeMs: createView(record).getUint32(2, true),
                arrivalMs: i === records.length - 1 ? arrivalMs : null,
              })
            : [];
        });

      return {
        greeting: [stateRequest],
        stateRequest,
        batteryRequest: request(ask.battery),
        receive({bytes, arrivalMs}) {
          if (bytes.length < AES_BLOCK) {
            return [];
          }
          const plain = cipher.decode(bytes);
          const record = plain.subarray(header.length);
          const length = record[1];
          const fits = length > 0 && length + 2 <= record.length;
          if (length === 0 || header.some((byte, i) => plain[i] !== byte)) {
            return [];
          }
          switch (record[0]) {
            case TURN_TYPE:
              return onTurns(turnRecords(record), arrivalMs);
            case type.state:
              return queue.onState(
                record[2],
                readGanState(record, STATE_LAYOUT),
                arrivalMs,
              );
            case type.history: {
              const pairs = record.subarray(3, 2 + length);
              const codes = bitFields(pairs, 0, 4, 2 * pairs.length);
              return queue.onHistory(
                record[2],
                codes.map(code => moveOfCode(FACE_ORDER, code)),
              );
            }
            case type.battery:
              return fits
                ? [batteryReport(record[dialect.batteryAt(length)])]
                : [];
            case type.goodbye:
              return [{type: 'goodbye'}];
            default:
              return [];
          }
        },
      };
    },
  };
}

export const GAN_GEN3 = protocolOf({
  service: '8653000a-43e6-47b7-9cb0-5fc21d4ae340',
  notify: '8653000b-43e6-47b7-9cb0-5fc21d4ae340',
  write: '8653000c-43e6-47b7-9cb0-5fc21d4ae340',
  header: [0x55],
  requestSize: 16,
  ask: {state: [0x68, 0x01], battery: [0x68, 0x07], history: [0x68, 0x03]},
  type: {state: 0x02, battery: 0x10, history: 0x06, goodbye: 0x11},
  batteryAt: () => 2,
});

export const GAN_GEN4 = protocolOf({
  service: '00000010-0000-fff7-fff6-fff5fff4fff0',
  notify: standardUuid('fff6'),
  write: standardUuid('fff5'),
  header: [],
  requestSize: 20,
  ask: {
    state: [0xdd, 0x04, 0x00, 0xed],
    battery: [0xdd, 0x04, 0x00, 0xef],
    history: [0xd1, 0x04],
  },
  type: {state: 0xed, battery: 0xef, history: 0xd1, goodbye: 0xea},
  batteryAt: length => 1 + length,
});
