export type PhotoPickResult =
  /** Temporary files within `LIMITS.photoPixels`, for `PhotoFiles.keep`. */
  | {status: 'picked'; uris: string[]}
  | {status: 'cancelled' | 'denied' | 'noCamera'};

export interface PhotoPicker {
  fromCamera(): Promise<PhotoPickResult>;
  /** Gives at most `limit` photos. With a limit of 0 it does not open. */
  fromGallery(limit: number): Promise<PhotoPickResult>;
}
