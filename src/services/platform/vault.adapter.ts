import type {Tokens} from '@ustapad/core/contract/auth';
import type {TokenVault} from '@ustapad/core/data/platform';
import * as Keychain from 'react-native-keychain';

const service = 'com.ustapad.session';

/** Both tokens are one item, so that they are never from different sessions. */
export const vault: TokenVault = {
  async read() {
    const item = await Keychain.getGenericPassword({service});
    return item ? (JSON.parse(item.password) as Tokens) : null;
  },

  async write(tokens) {
    const saved = await Keychain.setGenericPassword(
      'tokens',
      JSON.stringify(tokens),
      {
        service,
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      },
    );
    if (!saved) throw new Error('The keychain did not take the tokens');
  },

  async clear() {
    await Keychain.resetGenericPassword({service});
  },
};
