import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {TokenStore} from '../shared/services';

const service = 'app.turnsplit.tokens';

export const tokens: TokenStore = {
  read: () =>
    getGenericPassword({service})
      .then(entry => (entry ? JSON.parse(entry.password) : null))
      .catch(() => null),
  async write(pair) {
    const stored = await setGenericPassword('tokens', JSON.stringify(pair), {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) {
      throw new Error('The keychain did not store the tokens');
    }
  },
  async clear() {
    await resetGenericPassword({service});
  },
};
