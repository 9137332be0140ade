import type {Id} from '@ustapad/core/domain/records/fields';

import {ApiError, unauthorized} from '../ApiError';
import {HOUR, type Clock} from '../clock';
import {FairQueue} from '../FairQueue';
import {cleanPhoto} from './cleanPhoto';
import type {LockedAlbum, PhotoRepository} from './photo.repository';

export const GB = 1024 ** 3;
export const PHOTO_QUOTA_GB = 5;

/** A new photo is safe from eviction this long: its job may be on the way. */
export const NEW_PHOTO_GRACE = HOUR;

export class PhotoService {
  /** Decoding takes much memory, so accounts take turns at it. */
  private readonly decoding = new FairQueue(1);

  constructor(
    private readonly photos: PhotoRepository,
    private readonly quotaBytes: number,
    private readonly now: Clock,
  ) {}

  async read(ownerId: Id, key: string): Promise<Buffer> {
    const jpeg = await this.photos.find(ownerId, key);
    if (!jpeg) throw new ApiError('not_found', 'There is no such photo.');
    return jpeg;
  }

  /** A key keeps its first photo, so a repeated upload changes nothing. */
  async save(ownerId: Id, key: string, upload: Buffer): Promise<void> {
    const jpeg = await this.decoding.run(ownerId, () => cleanPhoto(upload));
    const hasAccount = await this.photos.withLock(ownerId, async album => {
      if (await album.has(key)) return;
      const wanted = album.usedBytes + jpeg.length;
      const excess = wanted - this.quotaBytes;
      const freed = excess > 0 ? await this.evict(album, excess) : 0;
      const uploadedAt = new Date(this.now());
      await album.add({key, jpeg, uploadedAt}, wanted - freed);
    });
    if (!hasAccount) throw unauthorized();
  }

  /** Removes the oldest unused photos, or none if that would not be enough. */
  private async evict(album: LockedAlbum, bytes: number): Promise<number> {
    const inUse = new Set(await album.keysInUse());
    const graceBegan = new Date(this.now() - NEW_PHOTO_GRACE);
    const candidates = (await album.list())
      .filter(photo => !inUse.has(photo.key) && photo.uploadedAt <= graceBegan)
      .sort((a, b) => a.uploadedAt.getTime() - b.uploadedAt.getTime());

    const keys: string[] = [];
    let freed = 0;
    for (const photo of candidates) {
      if (freed >= bytes) break;
      keys.push(photo.key);
      freed += photo.bytes;
    }
    if (freed < bytes) {
      throw new ApiError('photo_quota', 'The account has no room for photos.');
    }
    await album.remove(keys);
    return freed;
  }
}
