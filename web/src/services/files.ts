/** Long enough for the browser to ask where to save. */
const DOWNLOAD_LIFE_MS = 60_000;

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export function downloadFile({name, mimeType, text}: TextFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], {type: mimeType}));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LIFE_MS);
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
