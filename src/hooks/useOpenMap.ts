import {mapLink} from '@ustapad/core/domain/customers/mapLink';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';

import {useServices} from '@/providers/ServicesProvider';
import {useSnackbar} from '@/providers/SnackbarProvider';

/** Shows an address in the phone's maps app, or says that there is none. */
export function useOpenMap(): (address: string) => Promise<void> {
  const {t} = useTranslation();
  const {links} = useServices();
  const snackbar = useSnackbar();

  return async address => {
    const system = Platform.OS === 'ios' ? 'apple' : 'android';
    const result = await links.open(mapLink(address, system));
    if (result === 'notInstalled') snackbar.show(t('customers.noMapsApp'));
  };
}
