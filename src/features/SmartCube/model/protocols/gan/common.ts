import {areValidPieces, fromPieces} from '../../../../../entities/Cube/model';
import type {Cube} from '../../../../../entities/Cube/model';
import {createPacketCipher, type BaseKey, type PacketCipher} from '../cipher';
import {advertisedMacs, type Mac} from '../mac';
import type {Protocol} from '../types';
import {bitFields} from '../wire';

const GAN_KEY: BaseKey = {
  key: '01024228319116072005185442111253',
  iv: '11033228210176272095781432120243',
};
const AI_CUBE_KEY: BaseKey = {
  key: '05120245020129561278127681010803',
  iv: '01442806862122285105083182022106',
};

/** A name says that a cube is a GAN; only its service says which generation. */
export const GAN_FAMILY: Omit<Protocol, 'notify' | 'createDriver'> = {
  namePrefixes: ['GAN', 'MG', 'AiCube'],
  largestPacket: 20,
  guessMacs: ({manufacturerData: data}) =>
    data[0] === 0x01 ? advertisedMacs(data, data.length < 11 ? -6 : 5) : [],
};

export function ganCipher(name: string, mac: Mac): PacketCipher {
  return createPacketCipher(
    name.startsWith('AiCube') ? AI_CUBE_KEY : GAN_KEY,
    mac,
  );
}

/** The bit offsets of corner and edge permutation and orientation. */
export type StateLayout = Record<'cp' | 'co' | 'ep' | 'eo', number>;

/** Each list leaves out its last entry, which follows from the others. */
export function readGanState(plain: Uint8Array, at: StateLayout): Cube | null {
  const completed = (
    values: number[],
    last: (sum: number) => number,
  ): number[] => [...values, last(values.reduce((sum, value) => sum + value))];
  const pieces = {
    cp: completed(bitFields(plain, at.cp, 3, 7), sum => 28 - sum),
    co: completed(bitFields(plain, at.co, 2, 7), sum => (2 * sum) % 3),
    ep: completed(bitFields(plain, at.ep, 4, 11), sum => 66 - sum),
    eo: completed(bitFields(plain, at.eo, 1, 11), sum => sum % 2),
  };
  return areValidPieces(pieces) ? fromPieces(pieces) : null;
}
