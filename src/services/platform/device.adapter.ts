import NetInfo from '@react-native-community/netinfo';
import type {DeviceLocale, Platform} from '@ustapad/core/data/platform';
import {LANGUAGES} from '@ustapad/core/domain/records/records';
import {guessCountry} from '@ustapad/core/domain/settings/guessCountry';
import {AppState, Platform as System} from 'react-native';
import {
  findBestLanguageTag,
  getCountry,
  getTimeZone,
} from 'react-native-localize';
import uuid from 'react-native-uuid';

import {fetchWithoutTimers} from './fetchWithoutTimers';

type Device = Omit<Platform, 'apiUrl' | 'storage' | 'vault' | 'photoFiles'>;

/** Storage that hangs must not keep a crashed app on screen. */
const MOST_CRASH_DELAY_MS = 1000;

export function describeDevice(): Device {
  // Left to itself, NetInfo keeps calling a Google address on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    deviceName: deviceName(),
    locale: deviceLocale(),
    // Not for secrets: this draws on Math.random. Hermes seeds that with 64
    // bits from the system at each start, which keeps two phones' ids apart.
    newId: () => uuid.v4(),
    now: () => Date.now(),
    fetch: fetchWithoutTimers,
    // React Native gzips a text body itself when the header says so. Given
    // gzipped bytes, Android would drop the header and iOS would gzip them again.
    gzipBody: async json => json,

    watchOnline: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),

    watchForeground(listener) {
      // iOS is "inactive" under a system dialog, with the app still showing.
      const subscription = AppState.addEventListener('change', state => {
        if (state !== 'inactive') listener(state === 'active');
      });
      if (AppState.currentState === 'background') listener(false);
      return () => subscription.remove();
    },

    watchUncaughtErrors(listener) {
      // React Native's own handler ends the app on a fatal error, so it goes last.
      const ownHandler = ErrorUtils.getGlobalHandler();
      ErrorUtils.setGlobalHandler((error, isFatal) => {
        void Promise.race([
          listener(error),
          new Promise<void>(resolve =>
            setTimeout(resolve, MOST_CRASH_DELAY_MS),
          ),
        ]).then(() => ownHandler(error, isFatal));
      });
      return () => ErrorUtils.setGlobalHandler(ownHandler);
    },
  };
}

function deviceName(): string {
  if (System.OS === 'android') {
    return `${System.constants.Manufacturer} ${System.constants.Model}`;
  }
  return System.OS === 'ios' && System.isPad ? 'iPad' : 'iPhone';
}

function deviceLocale(): DeviceLocale {
  return {
    language: findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
    country: guessCountry(getTimeZone(), getCountry()),
  };
}
