import {useAction} from '@/hooks/useAction';
import {usePickedPhotos} from '@/hooks/usePickedPhotos';
import {useServices} from '@/providers/ServicesProvider';
import type {PhotoPickResult} from '@services/photoPicker';
import type {JobDraftKeeper} from './useJobDraft';

export interface PhotoAdding {
  fromCamera: () => void;
  fromGallery: (limit: number) => void;
  isBusy: boolean;
}

export function usePhotoAdding(draft: JobDraftKeeper): PhotoAdding {
  const {photoPicker} = useServices();
  const pickedPhotos = usePickedPhotos();
  const {run, isRunning} = useAction();

  async function add(pick: () => Promise<PhotoPickResult>): Promise<void> {
    await draft.store();
    for (const uri of pickedPhotos(await pick())) await draft.attach(uri);
  }

  return {
    fromCamera: () => void run(() => add(photoPicker.fromCamera)),
    fromGallery: limit =>
      void run(() => add(() => photoPicker.fromGallery(limit))),
    isBusy: isRunning,
  };
}
