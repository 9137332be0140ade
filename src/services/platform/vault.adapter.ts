import type {Tokens} from '@ustapad/core/contract/auth';
import type {TokenVault} from '@ustapad/core/data/platform';
import {Platform} from 'react-native';
import * as Keychain from 'react-native-keychain';

const service = 'com.ustapad.session';

const DECRYPTION_FAILURES = ['E_INTERNAL_ERROR', 'E_AUTH_INVALIDATED'];

/** Android's keystore can lose its key for good: react-native-keychain's issues 730 and 802. */
function cannotDecrypt(error: unknown): boolean {
  const {code = ''} = error as {code?: string};
  return Platform.OS === 'android' && DECRYPTION_FAILURES.includes(code);
}

/** Both tokens are one item, so that they are never from different sessions. */
export const vault: TokenVault = {
  async read() {
    try {
      const item = await Keychain.getGenericPassword({service});
      return item ? (JSON.parse(item.password) as Tokens) : null;
    } catch (error) {
      // With no tokens the app asks for a sign-in, and keeps the book.
      if (cannotDecrypt(error)) return null;
      throw error;
    }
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
