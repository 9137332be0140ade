import NetInfo from '@react-native-community/netinfo';
import {idField} from '@ustapad/core/domain/records/fields';
import {AppState} from 'react-native';
import {findBestLanguageTag} from 'react-native-localize';
import * as v from 'valibot';

import {describeDevice} from './device.adapter';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('react-native-localize', () => ({
  findBestLanguageTag: jest.fn(),
  getCountry: () => 'TR',
  getTimeZone: () => 'Europe/Berlin',
}));

it("takes the phone's language, and its time zone's country", () => {
  jest
    .mocked(findBestLanguageTag)
    .mockReturnValueOnce({languageTag: 'tr', isRTL: false});

  expect(describeDevice().locale).toEqual({language: 'tr', country: 'DE'});
});

it('speaks English on a phone that has neither of our languages', () => {
  expect(describeDevice().locale.language).toBe('en');
});

it('makes ids that the server takes unchanged', () => {
  const id = describeDevice().newId();

  expect(v.parse(idField, id)).toBe(id);
});

it("keeps NetInfo from calling Google's server", () => {
  describeDevice();
  const [{reachabilityShouldRun}] = jest.mocked(NetInfo.configure).mock
    .lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('takes isConnected %s as online: %s', (isConnected, isOnline) => {
  const listener = jest.fn();
  describeDevice().watchOnline(listener);
  const [report] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  report({isConnected});

  expect(listener).toHaveBeenCalledWith(isOnline);
});

it('reports leaving and returning, but not a system dialog', () => {
  const listener = jest.fn();
  describeDevice().watchForeground(listener);
  const [, report] = jest.mocked(AppState.addEventListener).mock.lastCall;
  ['inactive', 'background', 'active'].forEach(state => report(state));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('has a fatal error recorded before React Native ends the app', async () => {
  const recorded = [];
  const recordedAtEnd = new Promise(resolve =>
    ErrorUtils.setGlobalHandler(() => resolve([...recorded])),
  );
  const fault = new TypeError();
  describeDevice().watchUncaughtErrors(async error => {
    await new Promise(resolve => setTimeout(resolve, 10));
    recorded.push(error);
  });

  ErrorUtils.getGlobalHandler()(fault, true);

  expect(await recordedAtEnd).toEqual([fault]);
});
