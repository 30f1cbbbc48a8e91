import {createRecentTurns} from '../recentTurns';
import type {Protocol, Request} from '../types';
import {batteryReport, bitFields, bits, moveOfCode, zeroFilled} from '../wire';
import {GAN_FAMILY, ganCipher, readGanState} from './common';

const service = '6e400001-b5a3-f393-e0a9-e50e24dc4179';
const NOTIFY = {
  service,
  characteristic: '28be4cb6-cd67-11e9-a32f-2a2ae2dbcce4',
};
const WRITE = {service, characteristic: '28be4a4a-cd67-11e9-a32f-2a2ae2dbcce4'};

const PACKET_SIZE = 20;
const TYPE = {turns: 0x2, state: 0x4, battery: 0x9, goodbye: 0xd};
const STATE_LAYOUT = {cp: 12, co: 33, ep: 47, eo: 91};

export const GAN_GEN2: Protocol = {
  ...GAN_FAMILY,
  notify: [NOTIFY],
  createDriver({name, mac}) {
    const cipher = ganCipher(name, mac);
    const request = (type: number): Request => ({
      channel: WRITE,
      bytes: cipher.encode(zeroFilled([type], PACKET_SIZE)),
    });
    const stateRequest = request(TYPE.state);
    const recent = createRecentTurns(stateRequest);

    return {
      greeting: [stateRequest],
      stateRequest,
      batteryRequest: request(TYPE.battery),
      receive({bytes, arrivalMs}) {
        if (bytes.length !== PACKET_SIZE) {
          return [];
        }
        const plain = cipher.decode(bytes);
        const counter = bits(plain, 4, 8);
        switch (bits(plain, 0, 4)) {
          case TYPE.turns: {
            const turns = bitFields(plain, 12, 5, 7).map((code, age) => ({
              move: moveOfCode('URFDLB', code),
              gapMs: bits(plain, 47 + 16 * age, 16),
            }));
            return recent.onTurns(counter, turns, arrivalMs);
          }
          case TYPE.state:
            return recent.onState(counter, readGanState(plain, STATE_LAYOUT));
          case TYPE.battery:
            return [batteryReport(plain[1])];
          case TYPE.goodbye:
            return [{type: 'goodbye'}];
          default:
            return [];
        }
      },
    };
  },
};
