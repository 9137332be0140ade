import {Platform} from 'react-native';
import * as Keychain from 'react-native-keychain';

import {vault} from './vault.adapter';

jest.mock('react-native-keychain', () => {
  const items = new Map();
  return {
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly'},
    STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
    getGenericPassword: jest.fn(
      async ({service}) => items.get(service) ?? false,
    ),
    setGenericPassword: jest.fn(async (_, password, {service}) =>
      items.set(service, {password}),
    ),
    resetGenericPassword: async ({service}) => items.delete(service),
  };
});

const tokens = {accessToken: 'access', refreshToken: 'refresh'};

it('gives back both tokens', async () => {
  await vault.write(tokens);

  expect(await vault.read()).toEqual(tokens);
});

it('is empty once cleared', async () => {
  await vault.write(tokens);
  await vault.clear();

  expect(await vault.read()).toBeNull();
});

it('does not pass a locked keychain off as an empty one', async () => {
  jest
    .mocked(Keychain.getGenericPassword)
    .mockRejectedValueOnce(new Error('locked'));

  await expect(vault.read()).rejects.toThrow('locked');
});

it('fails when the keychain declines the tokens', async () => {
  jest.mocked(Keychain.setGenericPassword).mockResolvedValueOnce(false);

  await expect(vault.write(tokens)).rejects.toThrow('did not take');
});

it("is empty when Android's keystore can no longer decrypt the tokens", async () => {
  const system = jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(Keychain.getGenericPassword).mockRejectedValueOnce({
    code: 'E_INTERNAL_ERROR',
    message: 'Decryption failed: Authentication tag verification failed.',
  });

  expect(await vault.read()).toBeNull();
  system.restore();
});
