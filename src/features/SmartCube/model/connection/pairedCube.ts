import type {LocalKey} from '../../../../shared/database';
import type {KnownCube} from './types';

export const PAIRED_CUBE: LocalKey<KnownCube | null> = {
  name: 'pairedCube',
  scope: 'device',
  initial: null,
};
