import {AppError} from '@ustapad/core/data/AppError';
import {LIMITS} from '@ustapad/core/domain/records/limits';
import {Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import {PERMISSIONS, request} from 'react-native-permissions';

import type {PhotoPicker, PhotoPickResult} from './photoPicker';

/** A quality under 1 also makes the picker turn HEIC into JPEG. */
const SMALL_PHOTO = {
  mediaType: 'photo',
  maxWidth: LIMITS.photoPixels,
  maxHeight: LIMITS.photoPixels,
  quality: 0.8,
} as const;

export const photoPicker: PhotoPicker = {
  async fromCamera() {
    if (!(await askForCamera())) return {status: 'denied'};
    return resultOf(await launchCamera(SMALL_PHOTO), 1);
  },

  async fromGallery(limit) {
    // To the library, a limit of 0 means no limit.
    if (limit < 1) return {status: 'cancelled'};
    const response = await launchImageLibrary({
      ...SMALL_PHOTO,
      selectionLimit: limit,
    });
    return resultOf(response, limit);
  },
};

/** The picker never checks, and on iOS a denied camera opens black. */
async function askForCamera(): Promise<boolean> {
  // Android opens its own camera app, which needs no permission of ours.
  if (Platform.OS === 'android') return true;
  return (await request(PERMISSIONS.IOS.CAMERA)) === 'granted';
}

function resultOf(
  {didCancel, errorCode, errorMessage, assets = []}: ImagePickerResponse,
  limit: number,
): PhotoPickResult {
  if (didCancel) return {status: 'cancelled'};
  if (errorCode === 'camera_unavailable') return {status: 'noCamera'};
  if (errorCode) throw new Error(errorMessage ?? errorCode);

  // Older Android pickers ignore the limit.
  return {status: 'picked', uris: assets.slice(0, limit).map(uploadableUri)};
}

/** The picker hands back unchanged what it cannot decode or shrink. */
function uploadableUri({uri, width = 0, fileSize = 0}: Asset): string {
  if (!uri || width <= 0) throw new AppError('not_an_image');
  if (fileSize > LIMITS.photoBytes) throw new AppError('photo_too_large');
  return uri;
}
