import ImageResizer from '@bam.tech/react-native-image-resizer';
import {LIMITS} from '@ustapad/core/domain/limits';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';

import {pathOf, removeIfThere} from './disk.adapter';
import type {PhotoPicker, PhotoPickResult} from './photoPicker';

const JPEG_QUALITY = 80;
const EXTRA_ROTATION = 0;
const DEFAULT_FOLDER = undefined;
const KEEP_METADATA = false;

export const photoPicker: PhotoPicker = {
  fromCamera: async () => resultOf(await launchCamera({mediaType: 'photo'}), 1),

  async fromGallery(limit) {
    // To the library, a limit of 0 means no limit.
    if (limit < 1) return {status: 'cancelled'};
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: limit,
    });
    return resultOf(response, limit);
  },
};

async function resultOf(
  {didCancel, errorCode, errorMessage, assets = []}: ImagePickerResponse,
  limit: number,
): Promise<PhotoPickResult> {
  if (didCancel) return {status: 'cancelled'};
  if (errorCode === 'permission') return {status: 'denied'};
  if (errorCode === 'camera_unavailable') return {status: 'noCamera'};
  if (errorCode) throw new Error(errorMessage ?? errorCode);

  const uris: string[] = [];
  // Older Android pickers ignore the limit. One photo at a time spares memory.
  for (const {uri} of assets.slice(0, limit)) {
    if (uri) uris.push(await shrink(uri));
  }
  return {status: 'picked', uris};
}

/** Replaces the picker's full-size copy with a small JPEG. */
async function shrink(uri: string): Promise<string> {
  const resized = await ImageResizer.createResizedImage(
    uri,
    LIMITS.photoPixels,
    LIMITS.photoPixels,
    'JPEG',
    JPEG_QUALITY,
    EXTRA_ROTATION,
    DEFAULT_FOLDER,
    KEEP_METADATA,
    {mode: 'contain', onlyScaleDown: true},
  );
  await removeIfThere(pathOf(uri));
  return resized.uri;
}
