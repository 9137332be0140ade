import {
  writeOut,
  type IncomingFile,
  type OutgoingFile,
} from '@ustapad/core/documents/files';

export function fileOf(bytes: Uint8Array): IncomingFile {
  return {
    size: bytes.length,
    read: async (start, end) => bytes.subarray(start, end),
  };
}

export async function textOf(file: OutgoingFile): Promise<string> {
  const pieces: string[] = [];
  await writeOut(file, text => pieces.push(text));
  return pieces.join('');
}
