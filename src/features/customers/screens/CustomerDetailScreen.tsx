import {useIsDownloaded} from '@ustapad/core/hooks/sync/useFirstDownload';
import {useLedger} from '@ustapad/core/hooks/useBook';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {CustomerGone} from '@components/customers';
import {FirstDownloadGate} from '@components/sync';
import {Avatar, IconButton, Screen} from '@components/ui';
import type {AppScreenProps} from '@navigation/routes';
import {ActionRow} from '../components/detail/ActionRow';
import {AddButtons} from '../components/detail/AddButtons';
import {BalanceCard} from '../components/detail/BalanceCard';
import {ContactCard} from '../components/detail/ContactCard';
import {EntryList} from '../components/entries/EntryList';
import type {EntryTab} from '../hooks/useEntryRows';

export function CustomerDetailScreen({
  navigation,
  route,
}: AppScreenProps<'CustomerDetail'>): ReactNode {
  const {customerId} = route.params;
  const {t} = useTranslation();
  const ledger = useLedger(customerId);
  const [tab, setTab] = useState<EntryTab>('all');
  const isDownloaded = useIsDownloaded();
  if (!ledger) return <CustomerGone />;

  /** Turns to a new entry's own tab, unless All is open and will show it. */
  function reveal(entryTab: EntryTab): void {
    if (tab !== 'all' || entryTab === 'installments') setTab(entryTab);
  }

  const {name} = ledger.customer;
  return (
    <Screen
      title={name}
      leading={<Avatar name={name} size={36} />}
      scroll={false}
      actions={
        <IconButton
          icon="pencil-outline"
          label={t('customers.edit')}
          onPress={() => navigation.navigate('CustomerEdit', {customerId})}
        />
      }
      footer={
        isDownloaded && <AddButtons customerId={customerId} reveal={reveal} />
      }>
      <FirstDownloadGate>
        <EntryList
          ledger={ledger}
          tab={tab}
          onTabChange={setTab}
          header={
            <>
              <BalanceCard ledger={ledger} />
              <ActionRow ledger={ledger} reveal={reveal} />
              <ContactCard ledger={ledger} />
            </>
          }
        />
      </FirstDownloadGate>
    </Screen>
  );
}
