import type {
  LockedAlbum,
  PhotoRepository,
} from '@ustapad/backend/media/photo.repository';
import {isLive, type Change} from '@ustapad/core/domain/records/records';

import {withLock, type Owner, type Owners} from './state';

function keysUsedBy({collection, record}: Change): string[] {
  if (collection === 'settings' && record.logoKey) return [record.logoKey];
  return collection === 'jobs' && isLive(record) ? record.photoKeys : [];
}

function lockedAlbum(owner: Owner): LockedAlbum {
  return {
    usedBytes: owner.photoBytes,
    has: async key => owner.photos.has(key),
    list: async () =>
      [...owner.photos.values()].map(({jpeg, ...entry}) => ({
        ...entry,
        bytes: jpeg.length,
      })),
    keysInUse: async () => [...owner.records.values()].flatMap(keysUsedBy),
    remove: async keys => keys.forEach(key => owner.photos.delete(key)),
    async add(photo, usedBytesAfter) {
      owner.photos.set(photo.key, photo);
      owner.photoBytes = usedBytesAfter;
    },
  };
}

export function memoryPhotos(owners: Owners): PhotoRepository {
  return {
    find: async (ownerId, key) => owners.get(ownerId)?.photos.get(key)?.jpeg,
    async withLock(ownerId, work) {
      const owner = owners.get(ownerId);
      if (owner) await withLock(owner, () => work(lockedAlbum(owner)));
      return owner !== undefined;
    },
  };
}
