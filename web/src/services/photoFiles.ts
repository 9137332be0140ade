import {AppError} from '@ustapad/core/data/AppError';
import type {PhotoFiles} from '@ustapad/core/data/platform';
import type {Id} from '@ustapad/core/domain/records/fields';

import {database} from './database';
import {takePickedPhoto} from './pickedPhotos';

/** By storage key. An object URL keeps its photo alive until it is revoked. */
const objectUrls = new Map<string, string>();
let downloads = new AbortController();

export function createPhotoFiles(accountId: Id): PhotoFiles {
  const prefix = `${accountId}/`;
  const storedKeys = async (): Promise<string[]> =>
    (await database()).getAllKeys(
      'photos',
      IDBKeyRange.bound(prefix, `${prefix}\uffff`),
    );

  return {
    keys: async () => (await storedKeys()).map(key => key.slice(prefix.length)),
    keep: (key, sourceUri) => write(prefix + key, takePickedPhoto(sourceUri)),
    uri: key => objectUrlOf(prefix + key),
    async dataUri(key) {
      const photo = await read(prefix + key);
      return photo ? dataUriOf(photo) : null;
    },
    async uploadForm(key) {
      const photo = await read(prefix + key);
      if (!photo) return null;
      const form = new FormData();
      form.append('key', key);
      form.append('file', photo, `${key}.jpg`);
      return form;
    },
    async download(key, url, headers) {
      const response = await fetch(url, {headers, signal: downloads.signal});
      if (response.status !== 200) return response.status;
      const photo = await response.blob();
      if (photo.type !== 'image/jpeg') throw new Error('The reply is no photo');
      await write(prefix + key, photo);
      return response.status;
    },
    async moveTo(key, otherAccountId) {
      const photo = await read(prefix + key);
      if (photo) await write(`${otherAccountId}/${key}`, photo);
      await remove(prefix + key);
    },
    remove: key => remove(prefix + key),
    async clear() {
      stopDownloads();
      await Promise.all((await storedKeys()).map(remove));
    },
  };
}

/** A photo that arrived after signing out would stay behind. */
function stopDownloads(): void {
  downloads.abort();
  downloads = new AbortController();
}

async function read(key: string): Promise<Blob | undefined> {
  return (await database()).get('photos', key);
}

async function write(key: string, photo: Blob): Promise<void> {
  try {
    const transaction = (await database()).transaction('photos', 'readwrite', {
      durability: 'strict',
    });
    await Promise.all([transaction.store.put(photo, key), transaction.done]);
  } catch (cause) {
    throw new AppError('storage_failed', cause);
  }
}

async function objectUrlOf(key: string): Promise<string | null> {
  const photo = await read(key);
  if (photo && !objectUrls.has(key))
    objectUrls.set(key, URL.createObjectURL(photo));
  return objectUrls.get(key) ?? null;
}

function dataUriOf(photo: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new AppError('storage_failed', reader.error));
    reader.readAsDataURL(photo);
  });
}

async function remove(key: string): Promise<void> {
  URL.revokeObjectURL(objectUrls.get(key) ?? '');
  objectUrls.delete(key);
  await (await database()).delete('photos', key);
}
