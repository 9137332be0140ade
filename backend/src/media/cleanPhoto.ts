import {LIMITS} from '@ustapad/core/domain/records/limits';
import sharp from 'sharp';

import {ApiError} from '../ApiError';

const DECODERS = {
  jpeg: 'VipsForeignLoadJpegBuffer',
  png: 'VipsForeignLoadPngBuffer',
  webp: 'VipsForeignLoadWebpBuffer',
  gif: 'VipsForeignLoadNsgifBuffer',
};
const MAX_MEGAPIXELS = 25;
/** Decoding holds many rows at once, so a very wide strip takes gigabytes. */
const MAX_SIDE = 20_000;

// No photo is read twice, so the cache would only hold memory.
sharp.cache(false);

function notAnImage(): ApiError {
  return new ApiError('not_an_image', 'Send a JPEG, PNG, WebP or GIF image.');
}

async function checkHeader(upload: Buffer): Promise<void> {
  const image = sharp(upload, {limitInputPixels: false});
  const {format, width, height} = await image.metadata();
  if (!(format in DECODERS)) throw notAnImage();
  if (
    width * height > MAX_MEGAPIXELS * 1e6 ||
    Math.max(width, height) > MAX_SIDE
  ) {
    const message = `A photo may have ${MAX_MEGAPIXELS} megapixels, and ${MAX_SIDE} pixels a side.`;
    throw new ApiError('photo_too_large', message);
  }
}

function redraw(upload: Buffer): Promise<Buffer> {
  const side = LIMITS.photoPixels;
  // Some phones write JPEGs that decode with a harmless warning.
  return sharp(upload, {failOn: 'error'})
    .autoOrient()
    .resize(side, side, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .jpeg({quality: 80})
    .toBuffer();
}

/** An upright JPEG within the size limit, with no location or other metadata. */
export async function cleanPhoto(upload: Buffer): Promise<Buffer> {
  try {
    await checkHeader(upload);
    return await redraw(upload);
  } catch (error) {
    throw error instanceof ApiError ? error : notAnImage();
  }
}

/**
 * Turns off sharp's other decoders, such as SVG's, for the whole process, so
 * that they never see an upload.
 */
export function blockOtherDecoders(): void {
  sharp.block({operation: ['VipsForeignLoad']});
  sharp.unblock({operation: Object.values(DECODERS)});
}
