/** Files on their way to other apps. */
export interface ShareFolder {
  /** A free path that ends in the name, which the other app will show. */
  pathFor(name: string): Promise<string>;
  share(path: string, mimeType: string): Promise<void>;
  clear(): Promise<void>;
}
