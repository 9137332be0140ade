import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import type {OutgoingFile} from '@ustapad/core/documents/files';
import RNFS from 'react-native-fs';

import {openFile, pathOf, uriOf, writeFile} from './disk.adapter';
import type {FilePickResult, Files} from './files';
import type {ShareFolder} from './shareFolder';

const EMPTY_FILE = {size: 0, read: async () => new Uint8Array()};

export function createFiles(shareFolder: ShareFolder): Files {
  async function write(file: OutgoingFile): Promise<string> {
    const path = await shareFolder.pathFor(file.name);
    await writeFile(path, file);
    return path;
  }

  return {
    pick: maxBytes => pickFile(maxBytes, shareFolder),

    share: async file => shareFolder.share(await write(file), file.mimeType),

    async save(file) {
      const saved = await unlessCancelled(
        saveDocuments({
          sourceUris: [uriOf(await write(file))],
          fileName: file.name,
          mimeType: file.mimeType,
          copy: true,
        }),
      );
      if (!saved) return 'cancelled';
      if (saved[0].error) throw new Error(saved[0].error);
      return 'saved';
    },
  };
}

async function pickFile(
  maxBytes: number,
  shareFolder: ShareFolder,
): Promise<FilePickResult> {
  const picked = await unlessCancelled(pick());
  if (!picked) return {status: 'cancelled'};

  const [{uri, size}] = picked;
  // Some Android providers give no size. Their file is measured once copied.
  if (size !== null && size > maxBytes) return {status: 'tooLarge'};
  // Android counts copying an empty file as a failure.
  if (size === 0) return {status: 'picked', file: EMPTY_FILE};

  // It is read for as long as a restore takes, and that folder is cleared at the next start.
  const path = await shareFolder.pathFor('picked');
  await copyTo(path, uri);
  const file = await openFile(path);
  return file.size > maxBytes ? {status: 'tooLarge'} : {status: 'picked', file};
}

async function copyTo(path: string, uri: string): Promise<void> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  await RNFS.moveFile(pathOf(copy.localUri), path);
}

async function unlessCancelled<T>(dialog: Promise<T>): Promise<T | null> {
  try {
    return await dialog;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}
