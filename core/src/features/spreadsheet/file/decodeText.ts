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

/** The detector is unsure when another reading scores this share of its best. */
const CLOSE_SCORE = 0.8;

/** What a wrong reading leaves in a name, as in "Zo‰", "CìtÇ", "Cafι" and "Ł5". */
const GARBLED =
  /[\x80-\x9f‚ƒ‡ˆ‰‹˜Ÿ¤]|\p{L}[”§¢º]\p{Ll}|\p{Ll}[À-ÖØ-Þ]\P{L}|[a-z][\u0370-\u03ff]|[œŁś]\d/u;

/** Rare in a right reading, as in "Kšhler", "Mu–oz" and "OÕNeil". It counts only when the detector is unsure. */
const UNUSUAL =
  /[Šš†]|OÕ|œ[^iu]|\p{L}[„‘•]|[€…™]\p{Ll}|\p{Ll}[\xa0–—¡£]\p{Ll}|\p{Ll}[À-ÖØ-Þ]/u;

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
  const likely = guesses
    .filter(({confidence}) => confidence >= best.confidence * CLOSE_SCORE)
    .map(({encoding}) => encoding);

  // A list with few accents scores alike in most encodings, and Windows saves by far the most lists.
  const encoding = likely.includes(WESTERN) ? WESTERN : best.encoding;
  if (!encoding) throw new UnreadableFile('unsureEncoding');
  const text = legacyHookDecode(bytes, encoding);
  const isDisputed = likely.some(
    other =>
      other !== encoding && (!other || legacyHookDecode(bytes, other) !== text),
  );
  const isUnsure = isDisputed && (encoding !== WESTERN || UNUSUAL.test(text));
  const isGarbled = !encoding.startsWith('utf-') && GARBLED.test(text);
  if (isUnsure || isGarbled) throw new UnreadableFile('unsureEncoding');
  return text;
}
