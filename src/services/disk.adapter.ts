import {
  writeOut,
  type IncomingFile,
  type OutgoingFile,
} from '@ustapad/core/documents/files';
import {fromByteArray, toByteArray} from 'base64-js';
import {Platform} from 'react-native';
import RNFS from 'react-native-fs';

import {slicesOfText} from './slicesOfText';

// Hermes has it, though React Native's types do not.
declare const TextEncoder: new () => {encode(text: string): Uint8Array};

/** A large backup in one piece would use up Android's Java heap. */
const SLICE_SIZE = 512 * 1024;

/** react-native-fs takes bare paths; other libraries want `file://`. */
export function pathOf(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export function uriOf(path: string): string {
  return `file://${encodeURI(path)}`;
}

export async function removeIfThere(path: string): Promise<void> {
  if (await RNFS.exists(path)) await RNFS.unlink(path);
}

export async function writeFile(
  path: string,
  file: OutgoingFile,
): Promise<void> {
  const encoder = new TextEncoder();
  await RNFS.writeFile(path, '', 'base64');
  await writeOut(file, async text => {
    for (const slice of slicesOfText(text, SLICE_SIZE)) {
      const base64 = fromByteArray(encoder.encode(slice));
      await RNFS.appendFile(path, base64, 'base64');
    }
  });
}

type ReadRange = IncomingFile['read'];

function androidReader(path: string): ReadRange {
  return async (start, end) =>
    toByteArray(await RNFS.read(path, end - start, start, 'base64'));
}

/**
 * react-native-fs's `read` has an iOS signature that React Native cannot call.
 * A blob holds the file outside JavaScript's memory, and reads any part of it.
 */
async function iosReader(path: string): Promise<ReadRange> {
  const blob = await (await fetch(uriOf(path))).blob();
  return async (start, end) =>
    new Uint8Array(await new Response(blob.slice(start, end)).arrayBuffer());
}

export async function openFile(path: string): Promise<IncomingFile> {
  const {size} = await RNFS.stat(path);
  const readSlice =
    Platform.OS === 'ios' ? await iosReader(path) : androidReader(path);
  return {
    size,
    async read(start, end) {
      const bytes = new Uint8Array(end - start);
      for (let from = start; from < end; from += SLICE_SIZE) {
        const slice = await readSlice(from, Math.min(from + SLICE_SIZE, end));
        bytes.set(slice, from - start);
      }
      return bytes;
    },
  };
}
