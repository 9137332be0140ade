import {Mutex} from 'async-mutex';
import {createStore, type StoreApi} from 'zustand/vanilla';

import {LIMITS} from '../domain/records/limits';
import {cutText} from '../domain/values/text';
import {AppError} from './AppError';
import type {Platform, Unsubscribe} from './platform';

export const DEVICE_NAME_KEY = 'deviceName';

interface StoredName {
  name: string;
  /** The server's list of devices does not have it yet. */
  isUnsent: boolean;
}

function modelName({deviceName}: Platform): StoredName {
  return {name: cutText(deviceName, LIMITS.deviceName), isUnsent: false};
}

export async function readDeviceName(platform: Platform): Promise<StoredName> {
  const [json] = await platform.storage.getMany([DEVICE_NAME_KEY]);
  return json ? (JSON.parse(json) as StoredName) : modelName(platform);
}

/** What the user calls this device, or its model until they name it. It is kept outside any account. */
export class DeviceName {
  readonly state: StoreApi<StoredName>;
  private readonly mutex = new Mutex();

  constructor(private readonly platform: Platform) {
    this.state = createStore(() => modelName(platform));
  }

  async load(): Promise<void> {
    this.state.setState(await readDeviceName(this.platform));
  }

  watchOtherTabs(onError: (error: unknown) => void): Unsubscribe | undefined {
    return this.platform.otherTabs?.watchWrites(keys => {
      if (keys.includes(DEVICE_NAME_KEY)) this.load().catch(onError);
    });
  }

  /** Works offline: sync tells the server later. */
  rename(name: string): Promise<void> {
    return this.mutex.runExclusive(() => this.store({name, isUnsent: true}));
  }

  /** A name that was given while this one was on its way stays unsent. */
  markSent(name: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (name === this.state.getState().name)
        await this.store({name, isUnsent: false});
    });
  }

  private async store(stored: StoredName): Promise<void> {
    try {
      await this.platform.storage.setMany(
        new Map([[DEVICE_NAME_KEY, JSON.stringify(stored)]]),
      );
    } catch (cause) {
      throw new AppError('storage_failed', cause);
    }
    this.state.setState(stored);
  }
}
