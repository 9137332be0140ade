import {useTranslation} from 'react-i18next';

import {useServices} from '@/providers/ServicesProvider';
import {useSnackbar} from '@/providers/SnackbarProvider';
import type {PhotoPickResult} from '@services/photoPicker';
import {useAction} from './useAction';

/** Takes the photos out of the picker's answer. Where it could not pick, the snackbar says why. */
export function usePickedPhotos(): (result: PhotoPickResult) => string[] {
  const {t} = useTranslation();
  const {links} = useServices();
  const snackbar = useSnackbar();
  const {run} = useAction();

  return result => {
    if (result.status === 'noCamera') snackbar.show(t('photos.noCamera'));
    if (result.status === 'denied')
      snackbar.show(t('photos.denied'), {
        label: t('common.openSettings'),
        onPress: () => void run(links.openSettings),
      });
    return result.status === 'picked' ? result.uris : [];
  };
}
