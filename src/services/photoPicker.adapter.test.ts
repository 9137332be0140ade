import ImageResizer from '@bam.tech/react-native-image-resizer';
import {disk} from '@ustapad/dev/phone/fakes/fs';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import {photoPicker} from './photoPicker.adapter';

jest.mock('react-native-fs', () =>
  jest.requireActual('@ustapad/dev/phone/fakes/fs'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async uri => ({uri: `${uri}.JPEG`})),
}));

const camera = jest.mocked(launchCamera);
const gallery = jest.mocked(launchImageLibrary);
const photos = (...names) => ({
  assets: names.map(name => ({uri: `file:///tmp/${name}`})),
});

beforeEach(() => jest.clearAllMocks());

it('shrinks a photo to a 1600 px JPEG without its metadata, and never enlarges it', async () => {
  camera.mockResolvedValue(photos('a'));
  await photoPicker.fromCamera();

  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///tmp/a',
    1600,
    1600,
    'JPEG',
    80,
    0,
    undefined,
    false,
    {mode: 'contain', onlyScaleDown: true},
  );
});

it('removes the full-size copy', async () => {
  disk.set('/tmp/a', Uint8Array.of(1));
  camera.mockResolvedValue(photos('a'));
  await photoPicker.fromCamera();

  expect(disk.has('/tmp/a')).toBe(false);
});

it('keeps to the limit when the gallery does not', async () => {
  gallery.mockResolvedValue(photos('a', 'b', 'c'));

  expect(await photoPicker.fromGallery(2)).toEqual({
    status: 'picked',
    uris: ['file:///tmp/a.JPEG', 'file:///tmp/b.JPEG'],
  });
});

it('does not open the gallery when no more photos fit', async () => {
  await photoPicker.fromGallery(0);

  expect(gallery).not.toHaveBeenCalled();
});

it.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'denied'],
  [{errorCode: 'camera_unavailable'}, 'noCamera'],
])('takes %j as %s', async (response, status) => {
  camera.mockResolvedValue(response);

  expect(await photoPicker.fromCamera()).toEqual({status});
});

it('fails on any other error that the picker resolves with', async () => {
  camera.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Activity error',
  });

  await expect(photoPicker.fromCamera()).rejects.toThrow('Activity error');
});
