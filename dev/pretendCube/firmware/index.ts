import {ganGen2, ganGen3, ganGen4} from './gan';
import {giiker} from './giiker';
import {goCube} from './goCube';
import {moyu} from './moyu';
import {qiyi} from './qiyi';

export type {Chip, Firmware} from './firmware';

export const FIRMWARES = [
  ganGen2,
  ganGen3,
  ganGen4,
  moyu,
  qiyi,
  goCube,
  giiker,
];
