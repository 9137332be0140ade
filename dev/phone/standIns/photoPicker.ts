import type {PhotoPicker, PhotoPickResult} from '@services/photoPicker';

import samplePhoto from './samplePhoto.json';

/** A drawing of a pipe. It is a JPEG, as the real picker gives and the server wants. */
export const SAMPLE_PHOTO_URI = `data:image/jpeg;base64,${samplePhoto.base64}`;

export interface StandInPhotoPicker extends PhotoPicker {
  /** What the camera and the gallery give. An error makes them fail. */
  result: PhotoPickResult | Error;
}

export function createStandInPhotoPicker(): StandInPhotoPicker {
  async function pick(limit: number): Promise<PhotoPickResult> {
    const {result} = standIn;
    if (limit < 1) return {status: 'cancelled'};
    if (result instanceof Error) throw result;
    if (result.status !== 'picked') return result;
    return {status: 'picked', uris: result.uris.slice(0, limit)};
  }

  const standIn: StandInPhotoPicker = {
    result: {status: 'picked', uris: [SAMPLE_PHOTO_URI]},
    fromCamera: () => pick(1),
    fromGallery: pick,
  };
  return standIn;
}
