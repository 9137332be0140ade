import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {chardet} from 'jschardet';

import {UnreadableFile} from './UnreadableFile';

/** Windows-1252 with Turkish letters for the Icelandic ones. */
const WESTERN = 'windows-1254';

/** The detector's names, with the decoder's. It has none for MS-DOS and Turkish Macintosh. */
const ENCODINGS: Record<string, string | null> = {
  ascii: 'utf-8',
  'utf-8': 'utf-8',
  'utf-16': 'utf-16',
  'utf-16-be': 'utf-16be',
  'utf-16-le': 'utf-16le',
  'windows-1250': 'windows-1250',
  'windows-1251': 'windows-1251',
  'windows-1252': WESTERN,
  'windows-1253': 'windows-1253',
  'windows-1254': WESTERN,
  'windows-1255': 'windows-1255',
  'windows-1256': 'windows-1256',
  ibm866: 'ibm866',
  macroman: 'macintosh',
  macturkish: null,
  cp850: null,
  cp857: null,
};

/** The detector is unsure of a rarer encoding when another reading scores this share of it. */
const CLOSE_SCORE = 0.8;

export function decodeText(bytes: Uint8Array): string {
  const [best, ...others] = chardet
    .detectAll(bytes, {
      includeEncodings: Object.keys(ENCODINGS),
      ignoreThreshold: true,
      maxBytes: bytes.length,
    })
    .flatMap(({encoding, confidence}) =>
      encoding ? {encoding: ENCODINGS[encoding.toLowerCase()], confidence} : [],
    );
  if (!best) throw new UnreadableFile('notText');
  if (!best.encoding) throw new UnreadableFile('unsureEncoding');

  const text = legacyHookDecode(bytes, best.encoding);
  const isUnsure =
    best.encoding !== WESTERN &&
    others.some(
      ({encoding, confidence}) =>
        confidence >= best.confidence * CLOSE_SCORE &&
        (!encoding || legacyHookDecode(bytes, encoding) !== text),
    );
  if (isUnsure) throw new UnreadableFile('unsureEncoding');
  return text;
}
