import type {
  IncomingFile,
  LongTextFile,
  TextFile,
} from '@ustapad/core/documents/files';

/** Long enough for the browser to ask where to save. */
const DOWNLOAD_LIFE_MS = 60_000;

function download(name: string, content: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LIFE_MS);
}

export function downloadFile({name, mimeType, text}: TextFile): void {
  download(name, new Blob([text], {type: mimeType}));
}

export async function downloadLongFile(file: LongTextFile): Promise<void> {
  // The browser keeps a blob outside the page's memory, on disk if need be.
  const pieces: Blob[] = [];
  await file.writeTo(text => pieces.push(new Blob([text])));
  download(file.name, new Blob(pieces, {type: file.mimeType}));
}

export function incomingFile(file: File): IncomingFile {
  return {
    size: file.size,
    read: async (start, end) =>
      new Uint8Array(await file.slice(start, end).arrayBuffer()),
  };
}

/** A file past the limit is not read at all. */
export async function readFile(
  file: File,
  maxBytes: number,
): Promise<Uint8Array | 'tooLarge'> {
  return file.size > maxBytes
    ? 'tooLarge'
    : new Uint8Array(await file.arrayBuffer());
}
