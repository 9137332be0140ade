import {aJpeg, aPicture} from '@ustapad/dev/server/testPhotos';
import sharp from 'sharp';
import {expect, it} from 'vitest';

import {cleanPhoto} from './cleanPhoto';

const clean = async picture =>
  sharp(await cleanPhoto(await picture.toBuffer())).metadata();

it('shrinks the long side to 1600 px', async () => {
  expect(await clean(aPicture(1000, 3200).jpeg())).toMatchObject({
    width: 500,
    height: 1600,
  });
});

it.each(['jpeg', 'png', 'webp', 'gif'])(
  'turns a small %s into a JPEG of the same size',
  async format => {
    expect(await clean(aPicture(40, 30).toFormat(format))).toMatchObject({
      format: 'jpeg',
      width: 40,
      height: 30,
    });
  },
);

it('turns a sideways photo upright', async () => {
  const sideways = aPicture(40, 30).jpeg().withMetadata({orientation: 6});

  expect(await clean(sideways)).toMatchObject({width: 30, height: 40});
});

it('keeps no location', async () => {
  const located = aPicture()
    .jpeg()
    .withExif({IFD3: {GPSLatitude: '41/1 0/1 0/1'}});

  expect(await clean(located)).not.toHaveProperty('exif');
});

it.each([
  ['text', 'not a photo'],
  ['an empty file', ''],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])('refuses %s', async (_kind, content) => {
  await expect(cleanPhoto(Buffer.from(content))).rejects.toMatchObject({
    code: 'not_an_image',
  });
});

it('refuses a photo that was cut short', async () => {
  const whole = await aJpeg(800, 600);

  await expect(
    cleanPhoto(whole.subarray(0, whole.length / 2)),
  ).rejects.toMatchObject({code: 'not_an_image'});
});

it('refuses a small file that holds too many pixels', async () => {
  await expect(clean(aPicture(5100, 5000).png())).rejects.toMatchObject({
    code: 'photo_too_large',
  });
});
