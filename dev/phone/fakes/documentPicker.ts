// @react-native-documents/picker
import type {SaveDocumentsOptions} from '@react-native-documents/picker';

import {disk} from './fs';

export const dialog = {
  isCancelled: false,
  /** Copying and saving report this in their result, and do not reject. */
  error: null as string | null,
  tellsSize: true,
  bytes: new Uint8Array(),
  saved: null as SaveDocumentsOptions | null,
};

export const errorCodes = {OPERATION_CANCELED: 'OPERATION_CANCELED'};

export const isErrorWithCode = (error: object): boolean => 'code' in error;

function show(): void {
  if (!dialog.isCancelled) return;
  throw Object.assign(new Error('user canceled'), {
    code: errorCodes.OPERATION_CANCELED,
  });
}

export async function pick(): Promise<object[]> {
  show();
  const size = dialog.tellsSize ? dialog.bytes.length : null;
  return [{uri: 'content://downloads/1', name: 'müşteri listesi.csv', size}];
}

export async function keepLocalCopy(): Promise<object[]> {
  const copyError =
    dialog.bytes.length === 0 ? 'No data was copied' : dialog.error;
  if (copyError) return [{status: 'error', copyError}];
  disk.set('/cache/a copy', dialog.bytes);
  return [{status: 'success', localUri: 'file:///cache/a%20copy'}];
}

export async function saveDocuments(
  options: SaveDocumentsOptions,
): Promise<object[]> {
  show();
  dialog.saved = options;
  return [{uri: 'content://downloads/2', error: dialog.error}];
}
