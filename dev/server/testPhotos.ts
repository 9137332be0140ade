import sharp, {type Sharp} from 'sharp';

export function aPicture(width = 40, height = 30): Sharp {
  return sharp({create: {width, height, channels: 3, background: 'teal'}});
}

export function aJpeg(width?: number, height?: number): Promise<Buffer> {
  return aPicture(width, height).jpeg().toBuffer();
}
