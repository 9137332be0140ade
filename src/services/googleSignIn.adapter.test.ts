import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {Platform} from 'react-native';

import {createGoogleSignIn} from './googleSignIn.adapter';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const bothIds = {webClientId: 'web', iosClientId: 'ios'};

function signInWith(response) {
  jest.mocked(GoogleSignin.signIn).mockResolvedValue(response);
  return createGoogleSignIn(bothIds).requestIdToken();
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

it.each([
  ['android', {}, false],
  ['android', {webClientId: 'web'}, true],
  ['ios', {webClientId: 'web'}, false],
  ['ios', bothIds, true],
])('on %s with %j is available: %s', (system, ids, isAvailable) => {
  jest.replaceProperty(Platform, 'OS', system);

  expect(createGoogleSignIn(ids).isAvailable).toBe(isAvailable);
});

it("gives the chosen account's ID token", async () => {
  expect(await signInWith({type: 'success', data: {idToken: 'jwt'}})).toBe(
    'jwt',
  );
});

it("ends Google's own session, so that the next request asks again", async () => {
  await signInWith({type: 'success', data: {idToken: 'jwt'}});

  expect(GoogleSignin.signOut).toHaveBeenCalled();
});

it('gives null when the user cancels', async () => {
  expect(await signInWith({type: 'cancelled', data: null})).toBeNull();
});

it('does not take a missing token for cancelling', async () => {
  await expect(
    signInWith({type: 'success', data: {idToken: null}}),
  ).rejects.toThrow('no ID token');
});
