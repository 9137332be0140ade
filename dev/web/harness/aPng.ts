import sharp from 'sharp';

/** A plain picture, as a file input takes it. */
export async function aPng(
  width = 8,
  height = 8,
): Promise<{name: string; mimeType: string; buffer: Buffer}> {
  const buffer = await sharp({
    create: {width, height, channels: 3, background: 'teal'},
  })
    .png()
    .toBuffer();
  return {name: 'boiler.png', mimeType: 'image/png', buffer};
}
