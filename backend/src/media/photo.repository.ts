import type {Id} from '@ustapad/core/domain/records/fields';

export interface Photo {
  key: string;
  jpeg: Buffer;
  uploadedAt: Date;
}

export interface PhotoEntry {
  key: string;
  bytes: number;
  uploadedAt: Date;
}

export interface LockedAlbum {
  usedBytes: number;
  has(key: string): Promise<boolean>;
  list(): Promise<PhotoEntry[]>;
  /** The logo, and the photos of jobs that are not deleted. */
  keysInUse(): Promise<string[]>;
  remove(keys: string[]): Promise<void>;
  add(photo: Photo, usedBytesAfter: number): Promise<void>;
}

export interface PhotoRepository {
  find(ownerId: Id, key: string): Promise<Buffer | undefined>;
  /** One transaction under the book's lock. False if the account is gone. */
  withLock(
    ownerId: Id,
    work: (album: LockedAlbum) => Promise<void>,
  ): Promise<boolean>;
}
