export type FilePickResult =
  | {status: 'picked'; name: string; bytes: Uint8Array}
  | {status: 'cancelled' | 'tooLarge'};

export interface TextFile {
  /** With its extension. */
  name: string;
  mimeType: string;
  /** Written as UTF-8. */
  text: string;
}

export interface Files {
  /** Any type of file. One over `maxBytes` is refused without being read. */
  pick(maxBytes: number): Promise<FilePickResult>;
  /** Opens the share sheet. The phone does not say whether the file arrived. */
  share(file: TextFile): Promise<void>;
  /** Asks where to put the file. */
  save(file: TextFile): Promise<'saved' | 'cancelled'>;
}
