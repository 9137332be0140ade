interface NamedFile {
  /** With its extension. */
  name: string;
  mimeType: string;
}

export interface TextFile extends NamedFile {
  text: string;
}

export type Append = (text: string) => unknown;

/** Its text is too long to hold, so it is made piece by piece as it is written. */
export interface LongTextFile extends NamedFile {
  writeTo(append: Append): Promise<void>;
}

/** Written as UTF-8. */
export type OutgoingFile = TextFile | LongTextFile;

export async function writeOut(
  file: OutgoingFile,
  append: Append,
): Promise<void> {
  await ('text' in file ? append(file.text) : file.writeTo(append));
}

/** A file that the user picked. It stays on disk until a part of it is asked for. */
export interface IncomingFile {
  size: number;
  /** From `start` up to, but without, `end`. Both lie within the file. */
  read(start: number, end: number): Promise<Uint8Array>;
}
