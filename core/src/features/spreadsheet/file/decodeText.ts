import {chardet} from 'jschardet';

import {UnreadableFile} from './UnreadableFile';

// Hermes, browsers and Node all have it, but React Native's types do not.
declare const TextDecoder: new (encoding: string) => {
  decode(bytes: Uint8Array): string;
};

export function decodeText(bytes: Uint8Array): string {
  const {encoding} = chardet.detect(bytes, {
    // Windows-1254 is Windows-1252 with Turkish letters for the Icelandic ones.
    includeEncodings: ['utf-8', 'utf-16', 'windows-1254'],
    noMatchEncoding: 'windows-1254',
    maxBytes: bytes.length,
  });
  if (!encoding) throw new UnreadableFile('notText');
  return new TextDecoder(encoding).decode(bytes);
}
