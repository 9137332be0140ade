import type {Tokens} from '@ustapad/core/contract/auth';
import type {Platform, Unsubscribe} from '@ustapad/core/data/platform';
import {gzipSync, strToU8} from 'fflate';

import {createMemoryPhotoFiles} from './memoryPhotoFiles';
import {createMemoryStorage, type MemoryStorage} from './memoryStorage';

// Node and browsers have it; React Native's types do not name it.
declare const crypto: {randomUUID(): string};

export type StandInOptions = Pick<Platform, 'apiUrl'> &
  Partial<Pick<Platform, 'locale' | 'fetch' | 'now' | 'newId' | 'deviceName'>>;

/** What outlives the app on a phone. */
export interface Disk {
  entries: Map<string, string>;
  /** By account id, then by key. */
  photos: Map<string, Map<string, string>>;
  tokens: Tokens | null;
}

export interface StandInDevice {
  platform: Platform;
  storage: MemoryStorage;
  disk: Disk;
  /** Offline, the system says so and every request fails. */
  setOnline(isOnline: boolean): void;
  setInFront(isInFront: boolean): void;
  /** Kills the app: nothing it does from now on reaches the server or the device that is returned. */
  restart(): StandInDevice;
}

/** A phone in memory, for tests and the preview. */
export function createStandInDevice(
  options: StandInOptions,
  disk: Disk = {entries: new Map(), photos: new Map(), tokens: null},
): StandInDevice {
  const online = createSwitch();
  const inFront = createSwitch();
  const storage = createMemoryStorage(disk.entries);

  async function request(url: string, init: RequestInit): Promise<Response> {
    if (!online.isOn()) throw new TypeError('Network request failed');
    return (options.fetch ?? fetch)(url, init);
  }

  const platform: Platform = {
    apiUrl: options.apiUrl,
    deviceName: options.deviceName ?? 'Stand-in phone',
    locale: options.locale ?? {language: 'en', country: 'US'},
    now: options.now ?? (() => Date.now()),
    newId: options.newId ?? (() => crypto.randomUUID()),
    fetch: request,
    gzipBody: async json => gzipSync(strToU8(json)),
    storage,
    vault: {
      read: async () => disk.tokens,
      write: async tokens => void (disk.tokens = tokens),
      clear: async () => void (disk.tokens = null),
    },
    photoFiles(accountId) {
      const photos = disk.photos.get(accountId) ?? new Map<string, string>();
      disk.photos.set(accountId, photos);
      return createMemoryPhotoFiles(photos, request, platform.photoFiles);
    },
    watchOnline: online.watch,
    watchForeground: inFront.watch,
    // The test runner and the browser's console report them.
    watchUncaughtErrors: () => () => undefined,
  };

  function restart(): StandInDevice {
    const next = createStandInDevice(options, copyOf(disk));
    next.setOnline(online.isOn());
    online.set(false);
    return next;
  }

  return {
    platform,
    storage,
    disk,
    setOnline: online.set,
    setInFront: inFront.set,
    restart,
  };
}

function copyOf({entries, photos, tokens}: Disk): Disk {
  return {
    entries: new Map(entries),
    photos: new Map(
      [...photos].map(([accountId, files]) => [accountId, new Map(files)]),
    ),
    tokens,
  };
}

interface Switch {
  isOn(): boolean;
  set(isOn: boolean): void;
  watch(listener: (isOn: boolean) => void): Unsubscribe;
}

function createSwitch(): Switch {
  const listeners = new Set<(isOn: boolean) => void>();
  let isOn = true;
  return {
    isOn: () => isOn,
    set(value) {
      isOn = value;
      listeners.forEach(listener => listener(value));
    },
    watch(listener) {
      listeners.add(listener);
      listener(isOn);
      return () => listeners.delete(listener);
    },
  };
}
