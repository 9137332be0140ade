import {disk, download, resetDisk} from '@ustapad/dev/phone/fakes/fs';
import {Platform} from 'react-native';

import {createShareFolder} from '../shareFolder.adapter';
import {createPhotoFiles} from './photoFiles.adapter';

jest.mock('react-native-fs', () =>
  jest.requireActual('@ustapad/dev/phone/fakes/fs'),
);
jest.mock('react-native-share', () =>
  jest.requireActual('@ustapad/dev/phone/fakes/share'),
);

let shareFolder;
let photos;

const downloadTap = () =>
  photos.download('tap', 'https://ustapad.example/media/tap', {});

async function keepTap() {
  disk.set('/tmp/new photo.jpg', Uint8Array.of(1));
  await photos.keep('tap', 'file:///tmp/new%20photo.jpg');
}

beforeEach(() => {
  resetDisk();
  shareFolder = createShareFolder();
  photos = createPhotoFiles('ali', shareFolder);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('moves a picked photo out of the temporary folder', async () => {
  await keepTap();

  expect([...disk.keys()]).toEqual(['/documents/photos/ali/tap.jpg']);
});

it("lists an account's own photos only", async () => {
  await keepTap();

  expect(await photos.keys()).toEqual(['tap']);
  expect(await createPhotoFiles('veli', shareFolder).keys()).toEqual([]);
});

it('uploads the key first and then the file by its address', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');
  await keepTap();
  await photos.uploadForm('tap');

  expect(append.mock.calls).toMatchObject([
    ['key', 'tap'],
    ['file', {uri: 'file:///documents/photos/ali/tap.jpg', type: 'image/jpeg'}],
  ]);
});

it('reads a photo whole for a document to hold', async () => {
  await keepTap();

  expect(await photos.dataUri('tap')).toMatch(
    /^data:image\/jpeg;base64,[\w+/]+=*$/,
  );
});

it('has nothing to upload for a photo that is not here', async () => {
  expect(await photos.uploadForm('tap')).toBeNull();
});

it('keeps one copy of a photo that is downloaded twice at once', async () => {
  await Promise.all([downloadTap(), downloadTap()]);

  expect([...disk.keys()]).toEqual(['/documents/photos/ali/tap.jpg']);
});

it('gives the status of a refused download', async () => {
  download.status = 401;

  expect(await downloadTap()).toBe(401);
});

it('keeps no half of a photo when a download breaks off on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  download.breaksOff = true;

  await expect(downloadTap()).rejects.toThrow('reset');
  expect(disk.size).toBe(0);
});

it('gives up on a download that iOS leaves unanswered', async () => {
  jest.useFakeTimers();
  download.breaksOff = true;

  await Promise.all([
    expect(downloadTap()).rejects.toThrow('No answer'),
    jest.runAllTimersAsync(),
  ]);
});

it('leaves neither photos nor shared files when cleared', async () => {
  await keepTap();
  disk.set(await shareFolder.pathFor('backup.json'), Uint8Array.of(1));
  await photos.clear();

  expect(disk.size).toBe(0);
});

it('does not keep a maintenance page as the photo', async () => {
  download.body = new TextEncoder().encode('<h1>Back soon</h1>');

  await expect(downloadTap()).rejects.toThrow('no photo');
  expect(disk.size).toBe(0);
});
