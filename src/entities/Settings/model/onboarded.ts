import type {LocalKey} from '../../../shared/database';

export const ONBOARDED: LocalKey<boolean> = {
  name: 'onboarded',
  scope: 'device',
  initial: false,
};
