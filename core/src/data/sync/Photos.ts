import type {AccountApi} from '../api/AccountApi';
import {codeOf, type ErrorCode} from '../AppError';
import type {LocalDatabase} from '../db/LocalDatabase';
import type {PhotoFiles} from '../platform';
import type {QueueItem} from './Queue';

/** Sending the same photo again would get the same answer. */
const REFUSALS: readonly ErrorCode[] = [
  'not_an_image',
  'photo_too_large',
  'photo_quota',
  'too_large',
];

/** Job photos and the logo. They travel apart from the records, and never hold those up. */
export class Photos {
  constructor(
    private readonly db: LocalDatabase,
    private readonly api: AccountApi,
    private readonly files: PhotoFiles,
    private readonly newKey: () => string,
  ) {}

  /** Keeps a picked photo and names it. It is queued when a record is saved with that key. */
  async attach(sourceUri: string): Promise<string> {
    const key = this.newKey();
    await this.files.keep(key, sourceUri);
    return key;
  }

  /** For a photo that was attached but never saved with a job. */
  discard(key: string): Promise<void> {
    return this.files.remove(key);
  }

  /** Where the photo is on this device, after downloading it if need be. */
  async uri(key: string): Promise<string | null> {
    const local = await this.files.uri(key);
    if (local) return local;
    await this.api.downloadPhoto(this.files, key);
    return this.files.uri(key);
  }

  /** For a document to hold. Null if the photo is not on this device. */
  dataUri(key: string): Promise<string | null> {
    return this.files.dataUri(key);
  }

  /** The same for the business's logo. A document never waits for it to download. */
  async logo(): Promise<string | null> {
    const {logoKey} = this.db.state.getState().settings;
    return logoKey && this.dataUri(logoKey);
  }

  /** Never fails: the device that chose the logo may not have uploaded it yet. */
  async fetchLogo(): Promise<void> {
    const {logoKey} = this.db.state.getState().settings;
    if (logoKey) await this.uri(logoKey).catch(() => null);
  }

  async uploadAll(signal?: AbortSignal): Promise<void> {
    const {photoQueue, storage} = this.db;
    for (const item of [...photoQueue.state.getState().waiting]) {
      const refusal = await this.upload(item, signal);
      await storage.exclusively(() => photoQueue.settle([item], () => refusal));
    }
  }

  private async upload(
    [key]: QueueItem,
    signal?: AbortSignal,
  ): Promise<ErrorCode | undefined> {
    try {
      // A restored backup names photos that this device may never have had.
      const form = await this.files.uploadForm(key);
      if (form) await this.api.uploadPhoto(key, form, signal);
      return undefined;
    } catch (error) {
      if (REFUSALS.includes(codeOf(error))) return codeOf(error);
      this.db.photoQueue.moveToBack(key);
      throw error;
    }
  }
}
