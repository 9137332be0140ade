import type {PhotoPicker, PhotoPickResult} from '@services/photoPicker';

const DRAWING_OF_A_PIPE = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="0 0 160 120">
  <path d="M0 0h160v120H0z" fill="#CBD5E1"/>
  <path d="M0 40h160M0 80h160M40 0v120M80 0v120M120 0v120" stroke="#F1F5F9"/>
  <path d="M0 45h75a20 20 0 0 1 20 20v55" fill="none" stroke="#B45309" stroke-width="14"/>
  <path d="M50 45h12M95 78v12" stroke="#78350F" stroke-width="20"/>
</svg>`;

export const SAMPLE_PHOTO_URI = `data:image/svg+xml,${encodeURIComponent(DRAWING_OF_A_PIPE)}`;

export interface StandInPhotoPicker extends PhotoPicker {
  /** What the camera and the gallery give. An error makes them fail. */
  result: PhotoPickResult | Error;
}

export function createStandInPhotoPicker(): StandInPhotoPicker {
  async function pick(limit: number): Promise<PhotoPickResult> {
    const {result} = standIn;
    if (limit < 1) return {status: 'cancelled'};
    if (result instanceof Error) throw result;
    if (result.status !== 'picked') return result;
    return {status: 'picked', uris: result.uris.slice(0, limit)};
  }

  const standIn: StandInPhotoPicker = {
    result: {status: 'picked', uris: [SAMPLE_PHOTO_URI]},
    fromCamera: () => pick(1),
    fromGallery: pick,
  };
  return standIn;
}
