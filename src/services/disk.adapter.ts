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

export async function writeText(path: string, text: string): Promise<void> {
  const encoder = new TextEncoder();
  await RNFS.writeFile(path, '', 'base64');
  for (const slice of slicesOfText(text, SLICE_SIZE)) {
    await RNFS.appendFile(path, fromByteArray(encoder.encode(slice)), 'base64');
  }
}

/** Null, with nothing read, when the file is over `maxBytes`. */
export async function readBytes(
  path: string,
  maxBytes: number,
): Promise<Uint8Array | null> {
  const {size} = await RNFS.stat(path);
  if (size > maxBytes) return null;
  // react-native-fs's `read` has an iOS signature that React Native cannot
  // call, so iOS reads the file whole.
  if (Platform.OS === 'ios')
    return toByteArray(await RNFS.readFile(path, 'base64'));

  const bytes = new Uint8Array(size);
  for (let start = 0; start < size; start += SLICE_SIZE) {
    const slice = await RNFS.read(path, SLICE_SIZE, start, 'base64');
    bytes.set(toByteArray(slice), start);
  }
  return bytes;
}
