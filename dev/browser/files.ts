import type {Files} from '../../src/shared/services';

export const browserFiles: Files = {
  share: async () => undefined,
  pick: async () => null,
};
