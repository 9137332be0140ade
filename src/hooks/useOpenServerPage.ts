import {useTranslation} from 'react-i18next';

import {useServices} from '@/providers/ServicesProvider';
import {useSnackbar} from '@/providers/SnackbarProvider';

/** Opens one of the server's pages in the browser, or says its address if there is no browser. */
export function useOpenServerPage(): (path?: string) => Promise<void> {
  const {t} = useTranslation();
  const {links, platform} = useServices();
  const snackbar = useSnackbar();

  return async (path = '') => {
    const address = platform.apiUrl + path;
    if ((await links.open(address)) === 'notInstalled')
      snackbar.show(t('data.noBrowser', {address}));
  };
}
