import {useBook} from '@ustapad/core/hooks/useBook';
import {useTranslation} from 'react-i18next';

import {useSnackbar} from '@/providers/SnackbarProvider';
import {useAppNavigation} from '@navigation/useAppNavigation';

/** For after a PDF is shared: says so if it does not name the business. */
export function useBusinessNameHint(): () => void {
  const {t} = useTranslation();
  const snackbar = useSnackbar();
  const navigation = useAppNavigation();
  const businessName = useBook(book => book.settings.businessName);

  return () => {
    if (businessName) return;
    snackbar.show(t('documents.noBusinessName'), {
      label: t('common.add'),
      onPress: () => navigation.navigate('BusinessDetails'),
    });
  };
}
