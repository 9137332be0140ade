// react-native-fs on a disk in memory. Contents go in and out as base64.
import {fromByteArray, toByteArray} from 'base64-js';
import {Platform} from 'react-native';

export const disk = new Map<string, Uint8Array>();
const folders = new Set<string>();
const JPEG = Uint8Array.of(0xff, 0xd8, 0xff);
export const download = {status: 200, body: JPEG, breaksOff: false};

export function resetDisk(): void {
  disk.clear();
  folders.clear();
  Object.assign(download, {status: 200, body: JPEG, breaksOff: false});
}

const parentOf = (path: string): string => path.slice(0, path.lastIndexOf('/'));
const exists = (path: string): boolean => disk.has(path) || folders.has(path);

function load(path: string): Uint8Array {
  const bytes = disk.get(path);
  if (!bytes) throw new Error(`ENOENT: ${path}`);
  return bytes;
}

function store(path: string, bytes: Uint8Array): void {
  if (!folders.has(parentOf(path))) throw new Error(`ENOENT: ${path}`);
  disk.set(path, bytes);
}

async function receive(toFile: string): Promise<{statusCode: number}> {
  if (download.breaksOff && Platform.OS === 'ios') return new Promise(() => {});
  if (download.status === 200) store(toFile, download.body);
  if (download.breaksOff) throw new Error('Connection reset');
  return {statusCode: download.status};
}

/** What React Native's `fetch` does with a `file://` address on iOS. */
export async function fetchFile(uri: string): Promise<Response> {
  return new Response(load(decodeURI(uri.replace('file://', ''))).slice());
}

export default {
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/cache',
  exists: async (path: string) => exists(path),
  stat: async (path: string) => ({size: load(path).length}),
  readFile: async (path: string) => fromByteArray(load(path)),
  writeFile: async (path: string, base64: string) =>
    store(path, toByteArray(base64)),
  appendFile: async (path: string, base64: string) =>
    store(path, Uint8Array.from([...load(path), ...toByteArray(base64)])),
  downloadFile: ({toFile}: {toFile: string}) => ({promise: receive(toFile)}),

  async read(path: string, length: number, start: number): Promise<string> {
    if (Platform.OS === 'ios') throw new Error('NSInteger is unsupported');
    return fromByteArray(load(path).slice(start, start + length));
  },
  async mkdir(path: string): Promise<void> {
    for (let folder = path; folder; folder = parentOf(folder))
      folders.add(folder);
  },
  async readdir(folder: string): Promise<string[]> {
    if (!folders.has(folder)) throw new Error('Folder does not exist');
    return [...disk.keys()]
      .filter(path => parentOf(path) === folder)
      .map(path => path.slice(folder.length + 1));
  },
  async moveFile(from: string, to: string): Promise<void> {
    if (Platform.OS === 'ios' && exists(to)) throw new Error('File exists');
    store(to, load(from));
    disk.delete(from);
  },
  async unlink(target: string): Promise<void> {
    if (!exists(target)) throw new Error('File does not exist');
    for (const entries of [disk, folders]) {
      for (const path of [...entries.keys()]) {
        if (`${path}/`.startsWith(`${target}/`)) entries.delete(path);
      }
    }
  },
};
