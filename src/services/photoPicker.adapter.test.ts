import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';

import {photoPicker} from './photoPicker.adapter';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

const camera = jest.mocked(launchCamera);
const gallery = jest.mocked(launchImageLibrary);
const photo = name => ({
  uri: `file:///tmp/${name}`,
  width: 1600,
  fileSize: 300_000,
});
const photos = (...names) => ({assets: names.map(photo)});

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

it('does not open a camera that iOS has denied', async () => {
  jest.mocked(request).mockResolvedValueOnce('blocked');

  expect(await photoPicker.fromCamera()).toEqual({status: 'denied'});
  expect(camera).not.toHaveBeenCalled();
});

it('asks Android for no camera permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  camera.mockResolvedValue(photos('a'));

  expect(await photoPicker.fromCamera()).toMatchObject({status: 'picked'});
  expect(request).not.toHaveBeenCalled();
});

it.each([
  ['camera', camera, () => photoPicker.fromCamera()],
  ['gallery', gallery, () => photoPicker.fromGallery(1)],
])('has the %s compress a photo to 1600 px', async (_, source, pick) => {
  source.mockResolvedValue(photos('a'));

  await pick();

  expect(source).toHaveBeenCalledWith(
    expect.objectContaining({maxWidth: 1600, maxHeight: 1600, quality: 0.8}),
  );
});

it('refuses a picture that is still too large to upload', async () => {
  gallery.mockResolvedValue({assets: [{...photo('a.gif'), fileSize: 9e6}]});

  await expect(photoPicker.fromGallery(1)).rejects.toThrow('photo_too_large');
});

it('refuses a picture that the phone cannot decode', async () => {
  gallery.mockResolvedValue({assets: [{...photo('a.heic'), width: -1}]});

  await expect(photoPicker.fromGallery(1)).rejects.toThrow('not_an_image');
});

it('keeps to the limit when the gallery does not', async () => {
  gallery.mockResolvedValue(photos('a', 'b', 'c'));

  expect(await photoPicker.fromGallery(2)).toEqual({
    status: 'picked',
    uris: ['file:///tmp/a', 'file:///tmp/b'],
  });
});

it('does not open the gallery when no more photos fit', async () => {
  await photoPicker.fromGallery(0);

  expect(gallery).not.toHaveBeenCalled();
});

it.each([
  [{didCancel: true}, 'cancelled'],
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
