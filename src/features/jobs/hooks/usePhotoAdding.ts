import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {useServices} from '@/providers/ServicesProvider';
import {useSnackbar} from '@/providers/SnackbarProvider';
import type {PhotoPickResult} from '@services/photoPicker';
import type {JobDraftKeeper} from './useJobDraft';

export interface PhotoAdding {
  fromCamera: () => void;
  fromGallery: (limit: number) => void;
  isBusy: boolean;
}

export function usePhotoAdding(draft: JobDraftKeeper): PhotoAdding {
  const {t} = useTranslation();
  const {photoPicker, links} = useServices();
  const snackbar = useSnackbar();
  const {run, isRunning} = useAction();

  async function add(pick: () => Promise<PhotoPickResult>): Promise<void> {
    await draft.store();
    const result = await pick();

    if (result.status === 'noCamera') snackbar.show(t('photos.noCamera'));
    if (result.status === 'denied')
      snackbar.show(t('photos.denied'), {
        label: t('common.openSettings'),
        onPress: () => void run(links.openSettings),
      });
    if (result.status === 'picked') {
      for (const uri of result.uris) await draft.attach(uri);
    }
  }

  return {
    fromCamera: () => void run(() => add(photoPicker.fromCamera)),
    fromGallery: limit =>
      void run(() => add(() => photoPicker.fromGallery(limit))),
    isBusy: isRunning,
  };
}
