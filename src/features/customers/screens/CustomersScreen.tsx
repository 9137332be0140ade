import {useIsDownloaded} from '@ustapad/core/hooks/sync/useFirstDownload';
import {useBook} from '@ustapad/core/hooks/useBook';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {FirstDownloadGate, SyncIndicator} from '@components/sync';
import {Screen} from '@components/ui';
import type {TabScreenProps} from '@navigation/routes';
import {AddButton} from '../components/list/AddButton';
import {CustomerList} from '../components/list/CustomerList';
import {MoreButton} from '../components/list/MoreButton';
import {NoCustomers} from '../components/list/NoCustomers';
import {useCustomerQuery} from '../hooks/useCustomerQuery';

export function CustomersScreen(props: TabScreenProps<'Customers'>): ReactNode {
  const {t} = useTranslation();
  const [query, setQuery] = useCustomerQuery(props);
  const isDownloaded = useIsDownloaded();
  const hasCustomers = useBook(book => book.customers.length > 0);
  const showsList = isDownloaded && hasCustomers;

  return (
    <Screen
      title={t('common.tabs.customers')}
      scroll={false}
      actions={
        <>
          <SyncIndicator />
          {showsList && <MoreButton query={query} />}
          {showsList && <AddButton />}
        </>
      }>
      <FirstDownloadGate>
        {hasCustomers ? (
          <CustomerList query={query} onChange={setQuery} />
        ) : (
          <NoCustomers />
        )}
      </FirstDownloadGate>
    </Screen>
  );
}
