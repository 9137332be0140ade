import type {PhotoFiles} from '@ustapad/core/data/platform';
import type {Id} from '@ustapad/core/domain/records/fields';
import RNFS from 'react-native-fs';
import uuid from 'react-native-uuid';

import {pathOf, removeIfThere, uriOf} from '../disk.adapter';
import type {ShareFolder} from '../shareFolder';
import {withTimeout} from '../withTimeout';

const EXTENSION = '.jpg';
/** On iOS a download that breaks off midway may never settle. */
const DOWNLOAD_TIMEOUT_MS = 600_000;
/** The library's own limits, 5 and 15 seconds, are too short for a weak signal. */
const SILENCE_TIMEOUT_MS = 30_000;
/** The first three bytes of every JPEG, in base64. */
const JPEG_START = '/9j/';

export function createPhotoFiles(
  accountId: Id,
  shareFolder: ShareFolder,
): PhotoFiles {
  // iOS moves this folder when the app updates, so only keys are ever stored.
  const folder = `${RNFS.DocumentDirectoryPath}/photos/${accountId}`;
  const fileOf = (key: string): string => `${folder}/${key}${EXTENSION}`;
  const makeFolder = (): Promise<void> =>
    RNFS.mkdir(folder, {NSURLIsExcludedFromBackupKey: true});

  async function uri(key: string): Promise<string | null> {
    return (await RNFS.exists(fileOf(key))) ? uriOf(fileOf(key)) : null;
  }

  return {
    uri,

    async keys() {
      if (!(await RNFS.exists(folder))) return [];
      return (await RNFS.readdir(folder))
        .filter(name => name.endsWith(EXTENSION))
        .map(name => name.slice(0, -EXTENSION.length));
    },

    async keep(key, sourceUri) {
      await makeFolder();
      await RNFS.moveFile(pathOf(sourceUri), fileOf(key));
    },

    async dataUri(key) {
      if (!(await RNFS.exists(fileOf(key)))) return null;
      const content = await RNFS.readFile(fileOf(key), 'base64');
      return `data:image/jpeg;base64,${content}`;
    },

    async uploadForm(key) {
      const photoUri = await uri(key);
      if (!photoUri) return null;
      const form = new FormData();
      form.append('key', key);
      form.append('file', {
        uri: photoUri,
        name: key + EXTENSION,
        type: 'image/jpeg',
      });
      return form;
    },

    async download(key, url, headers) {
      await makeFolder();
      return downloadWhole(url, headers, fileOf(key));
    },

    moveTo: (key, otherAccountId) =>
      createPhotoFiles(otherAccountId, shareFolder).keep(
        key,
        uriOf(fileOf(key)),
      ),

    remove: key => removeIfThere(fileOf(key)),

    async clear() {
      await removeIfThere(folder);
      // Shared statements and backups must not outlast the account either.
      await shareFolder.clear();
    },
  };
}

/** The file appears only once all of it has arrived. */
async function downloadWhole(
  fromUrl: string,
  headers: Record<string, string>,
  path: string,
): Promise<number> {
  const toFile = `${path}.${uuid.v4()}.part`;
  try {
    const {promise} = RNFS.downloadFile({
      fromUrl,
      toFile,
      headers,
      cacheable: false,
      connectionTimeout: SILENCE_TIMEOUT_MS,
      readTimeout: SILENCE_TIMEOUT_MS,
    });
    const {statusCode} = await withTimeout(promise, DOWNLOAD_TIMEOUT_MS);
    if (statusCode !== 200) return statusCode;
    // A maintenance page or a Wi-Fi login page comes with a 200 too.
    const content = await RNFS.readFile(toFile, 'base64');
    if (!content.startsWith(JPEG_START))
      throw new Error('The reply is no photo');
    await moveUnlessThere(toFile, path);
    return statusCode;
  } finally {
    await removeIfThere(toFile);
  }
}

/** Two views may fetch one photo at once, and iOS refuses to move over a file. */
async function moveUnlessThere(from: string, to: string): Promise<void> {
  try {
    await RNFS.moveFile(from, to);
  } catch (error) {
    if (!(await RNFS.exists(to))) throw error;
  }
}
