import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';

import {
  pathOf,
  readBytes,
  removeIfThere,
  uriOf,
  writeText,
} from './disk.adapter';
import type {FilePickResult, Files, TextFile} from './files';
import type {ShareFolder} from './shareFolder';

export function createFiles(shareFolder: ShareFolder): Files {
  async function write({name, text}: TextFile): Promise<string> {
    const path = await shareFolder.pathFor(name);
    await writeText(path, text);
    return path;
  }

  return {
    pick: pickFile,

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

async function pickFile(maxBytes: number): Promise<FilePickResult> {
  const picked = await unlessCancelled(pick());
  if (!picked) return {status: 'cancelled'};

  const [{uri, name, size}] = picked;
  // Some Android providers give no size. Their file is measured once copied.
  if (size !== null && size > maxBytes) return {status: 'tooLarge'};
  // Android counts copying an empty file as a failure.
  const bytes = size === 0 ? new Uint8Array() : await readCopy(uri, maxBytes);
  return bytes
    ? {status: 'picked', name: name ?? '', bytes}
    : {status: 'tooLarge'};
}

async function readCopy(
  uri: string,
  maxBytes: number,
): Promise<Uint8Array | null> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);

  const path = pathOf(copy.localUri);
  try {
    return await readBytes(path, maxBytes);
  } finally {
    await removeIfThere(path);
  }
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
