import sharp from 'sharp';

import {dataUri} from './memoryPhotoFiles';

/** What the photo picker would hand to a stand-in device. */
export async function aJpegUri(): Promise<string> {
  const photo = sharp({
    create: {width: 8, height: 8, channels: 3, background: 'teal'},
  });
  return dataUri(await photo.jpeg().toBuffer());
}
