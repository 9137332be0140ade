import type {IncomingFile, OutgoingFile} from '@ustapad/core/documents/files';

export type FilePickResult =
  {status: 'picked'; file: IncomingFile} | {status: 'cancelled' | 'tooLarge'};

export interface Files {
  /** Any type of file. One over `maxBytes` is refused without being read. */
  pick(maxBytes: number): Promise<FilePickResult>;
  /** Opens the share sheet. The phone does not say whether the file arrived. */
  share(file: OutgoingFile): Promise<void>;
  /** Asks where to put the file. */
  save(file: OutgoingFile): Promise<'saved' | 'cancelled'>;
}
