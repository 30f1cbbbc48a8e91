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

/** It advertises no address, so the app has to ask: AB:12:34:5A:7E:31. */
export const SECRETIVE_GAN = {
  ...ganGen2,
  name: 'GANicXXX',
  manufacturerData: undefined,
};
