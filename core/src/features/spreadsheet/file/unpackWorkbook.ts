import {DecodeUTF8, Unzip, UnzipInflate} from 'fflate';

import {createYielder} from '../../../data/scheduling';
import {UnreadableFile} from './UnreadableFile';

const MAX_UNPACKED_BYTES = 64 * 1024 * 1024;
const STEP_BYTES = 16 * 1024;
const XML_PART = /\.(xml|rels)$/i;

/** The XML parts by lower-case path. It counts as it unpacks, since a zip can lie about its sizes. */
export async function unpackWorkbook(
  bytes: Uint8Array,
): Promise<Map<string, string>> {
  const parts = new Map<string, string>();
  let unpackedBytes = 0;

  const archive = new Unzip(file => {
    if (!XML_PART.test(file.name)) return;
    const pieces: string[] = [];
    const decoder = new DecodeUTF8((piece, isLast) => {
      pieces.push(piece);
      if (isLast) parts.set(file.name.toLowerCase(), pieces.join(''));
    });
    file.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      if (unpackedBytes > MAX_UNPACKED_BYTES)
        throw new UnreadableFile('unpacksTooLarge');
      decoder.push(chunk, isLast);
    };
    file.start();
  });
  archive.register(UnzipInflate);

  const yieldIfSlow = createYielder();
  for (let start = 0; start < bytes.length; start += STEP_BYTES) {
    const end = start + STEP_BYTES;
    archive.push(bytes.subarray(start, end), end >= bytes.length);
    await yieldIfSlow();
  }
  return parts;
}
