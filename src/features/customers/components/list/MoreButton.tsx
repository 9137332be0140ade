import type {CustomerQuery} from '@ustapad/core/domain/customers/customerList';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useToggle} from '@/hooks/useToggle';
import {ActionSheet, IconButton} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';

export function MoreButton({query}: {query: CustomerQuery}): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const sheet = useToggle();

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common.more')}
        onPress={sheet.open}
      />
      <ActionSheet
        visible={sheet.isOpen}
        title={t('common.tabs.customers')}
        onClose={sheet.close}
        actions={[
          {
            icon: 'playlist-check',
            label: t('payments.whoPaid.title'),
            onPress: () => navigation.navigate('WhoPaid'),
          },
          {
            icon: 'whatsapp',
            label: t('messages.bulk.title'),
            onPress: () => navigation.navigate('BulkMessage', {query}),
          },
          {
            icon: 'message-text-outline',
            label: t('messages.templates.title'),
            onPress: () => navigation.navigate('Templates'),
          },
          {
            icon: 'contacts-outline',
            label: t('customers.importContacts'),
            onPress: () => navigation.navigate('ContactImport'),
          },
          {
            icon: 'file-table-outline',
            label: t('spreadsheet.title'),
            onPress: () => navigation.navigate('SpreadsheetImport'),
          },
        ]}
      />
    </>
  );
}
