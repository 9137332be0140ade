import type {OutgoingFile, TextFile} from '@ustapad/core/documents/files';

import type {Files} from '@services/files';

import {fileOf, textOf} from '../../documents/testFiles';

export interface StandInFiles extends Files {
  /** The file that the user picks. With null they cancel. */
  toPick: {name: string; bytes: Uint8Array} | null;
  cancelsSaving: boolean;
  /** While this is set, every call fails with it. */
  failure: Error | null;
  shared: TextFile[];
  saved: TextFile[];
}

async function written(file: OutgoingFile): Promise<TextFile> {
  return {name: file.name, mimeType: file.mimeType, text: await textOf(file)};
}

export function createStandInFiles(): StandInFiles {
  const standIn: StandInFiles = {
    toPick: null,
    cancelsSaving: false,
    failure: null,
    shared: [],
    saved: [],
    async pick(maxBytes) {
      if (standIn.failure) throw standIn.failure;
      if (!standIn.toPick) return {status: 'cancelled'};
      if (standIn.toPick.bytes.length > maxBytes) return {status: 'tooLarge'};
      return {status: 'picked', file: fileOf(standIn.toPick.bytes)};
    },
    async share(file) {
      if (standIn.failure) throw standIn.failure;
      standIn.shared.push(await written(file));
    },
    async save(file) {
      if (standIn.failure) throw standIn.failure;
      if (standIn.cancelsSaving) return 'cancelled';
      standIn.saved.push(await written(file));
      return 'saved';
    },
  };
  return standIn;
}
