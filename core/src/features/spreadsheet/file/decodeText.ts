import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {strToU8} from 'fflate';
import {chardet} from 'jschardet';

import {UnreadableFile} from './UnreadableFile';

/** Windows-1252 with Turkish letters for the Icelandic ones. */
const WESTERN = 'windows-1254';

/** The detector's names, with the decoder's. Null marks one that it lacks, or that Western lists are taken for. */
const ENCODINGS: Record<string, string | null> = {
  ascii: 'utf-8',
  'utf-8': 'utf-8',
  'utf-16': 'utf-16',
  'utf-16-be': 'utf-16be',
  'utf-16-le': 'utf-16le',
  'windows-1250': null,
  'windows-1251': 'windows-1251',
  'windows-1252': WESTERN,
  'windows-1253': null,
  'windows-1254': WESTERN,
  'windows-1255': 'windows-1255',
  'windows-1256': 'windows-1256',
  ibm866: 'ibm866',
  macroman: 'macintosh',
  macturkish: null,
  cp850: null,
  cp857: null,
};

// The detector is unsure when another reading scores this share of its best.
// Windows saves by far the most lists, so only a near tie puts that reading in doubt.
const CLOSE_SCORE = 0.7;
const CLOSE_TO_WESTERN = 0.97;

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
  if (!best.encoding) throw new UnreadableFile('unsureEncoding');

  const text = legacyHookDecode(bytes, best.encoding);
  const close =
    best.confidence *
    (best.encoding === WESTERN ? CLOSE_TO_WESTERN : CLOSE_SCORE);
  const isUnsure = guesses.some(
    ({encoding, confidence}) =>
      encoding !== best.encoding &&
      confidence >= close &&
      (!encoding || legacyHookDecode(bytes, encoding) !== text),
  );
  if (isUnsure && !PLAIN_NAMES.test(text))
    throw new UnreadableFile('unsureEncoding');
  return text;
}
