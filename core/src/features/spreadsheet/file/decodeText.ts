import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {strToU8} from 'fflate';
import {chardet} from 'jschardet';

import {UnreadableFile} from './UnreadableFile';

/** The detector's names, with the decoder's. Null marks one that it lacks, or that Western lists are taken for. */
const ENCODINGS: Record<string, string | null> = {
  ascii: 'utf-8',
  'utf-8': 'utf-8',
  'utf-16': 'utf-16',
  'utf-16-be': 'utf-16be',
  'utf-16-le': 'utf-16le',
  'windows-1250': null,
  'windows-1251': 'windows-1251',
  'windows-1252': 'windows-1252',
  'windows-1253': null,
  'windows-1254': 'windows-1254',
  'windows-1255': 'windows-1255',
  'windows-1256': 'windows-1256',
  ibm866: 'ibm866',
  macroman: 'macintosh',
  macturkish: null,
  cp850: null,
  cp857: null,
};

/** The detector is unsure when another reading scores this share of its best. */
function closeShare(best: string, other: string | null | undefined): number {
  // It takes some short Turkish lists for Icelandic ones, by a wide margin.
  if (best === 'windows-1252' && other === 'windows-1254') return 0;
  // These two save by far the most lists, so only a near tie puts them in doubt.
  return best === 'windows-1252' || best === 'windows-1254' ? 0.97 : 0.7;
}

/** Text whose only special characters are the signs on its amounts has no name to garble. */
const PLAIN_NAMES = /^[\p{ASCII}£€]*$/u;

/** The detector unpacks its models at its first call, which takes two seconds with no JIT. This makes that call. */
export function prepareDecoding(): void {
  chardet.detect(strToU8('Name'));
}

export function decodeText(bytes: Uint8Array): string {
  const guesses = chardet
    .detectAll(bytes, {
      includeEncodings: Object.keys(ENCODINGS),
      ignoreThreshold: true,
      maxBytes: bytes.length,
    })
    .flatMap(({encoding, confidence}) =>
      encoding ? {encoding: ENCODINGS[encoding.toLowerCase()], confidence} : [],
    );
  const [best] = guesses;
  if (!best) throw new UnreadableFile('notText');
  const {encoding: chosen} = best;
  if (!chosen) throw new UnreadableFile('unsureEncoding');

  const text = legacyHookDecode(bytes, chosen);
  const isUnsure = guesses.some(
    ({encoding, confidence}) =>
      encoding !== chosen &&
      confidence >= best.confidence * closeShare(chosen, encoding) &&
      (!encoding || legacyHookDecode(bytes, encoding) !== text),
  );
  if (isUnsure && !PLAIN_NAMES.test(text))
    throw new UnreadableFile('unsureEncoding');
  return text;
}
