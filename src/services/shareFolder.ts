import type {Cover} from '@ustapad/core/documents/messages/statementCover';

/** Files on their way to other apps. */
export interface ShareFolder {
  /** A free path that ends in the name, which the other app will show. */
  pathFor(name: string): Promise<string>;
  share(path: string, mimeType: string, cover?: Cover): Promise<void>;
  email(path: string, mimeType: string, cover: Cover): Promise<void>;
  clear(): Promise<void>;
}
