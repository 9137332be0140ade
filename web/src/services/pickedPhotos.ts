import {AppError} from '@ustapad/core/data/AppError';
import {LIMITS} from '@ustapad/core/domain/records/limits';

const JPEG_QUALITY = 0.8;

const picked = new Map<string, Blob>();

/** Shrinks a chosen file, and resolves to the address to hand to `photos.attach`. */
export async function pickPhoto(file: Blob): Promise<string> {
  const uri = `picked:${crypto.randomUUID()}`;
  try {
    picked.set(uri, await shrink(await createImageBitmap(file)));
  } catch (cause) {
    throw new AppError('not_an_image', cause);
  }
  return uri;
}

export function takePickedPhoto(uri: string): Blob {
  const photo = picked.get(uri);
  if (!photo) throw new AppError('not_found');
  picked.delete(uri);
  return photo;
}

/** Redrawing also turns the photo upright, and leaves its location data behind. */
function shrink(image: ImageBitmap): Promise<Blob> {
  const scale = Math.min(
    1,
    LIMITS.photoPixels / Math.max(image.width, image.height),
  );
  const scaled = (side: number): number =>
    Math.max(1, Math.round(side * scale));
  const canvas = new OffscreenCanvas(scaled(image.width), scaled(image.height));
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  // What is transparent would turn black in a JPEG.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  return canvas.convertToBlob({type: 'image/jpeg', quality: JPEG_QUALITY});
}
