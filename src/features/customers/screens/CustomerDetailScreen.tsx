import {useLedger} from '@ustapad/core/hooks/useBook';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {CustomerGone} from '@components/customers';
import {FirstDownloadGate} from '@components/sync';
import {Avatar, IconButton, Screen} from '@components/ui';
import type {AppScreenProps} from '@navigation/routes';
import {BalanceCard} from '../components/detail/BalanceCard';
import {ContactCard} from '../components/detail/ContactCard';
import {LesserActions} from '../components/detail/LesserActions';
import {MainActions} from '../components/detail/MainActions';
import {Visits} from '../components/detail/Visits';
import {EntryList} from '../components/entries/EntryList';
import type {EntryTab} from '../hooks/useEntryRows';

export function CustomerDetailScreen({
  navigation,
  route,
}: AppScreenProps<'CustomerDetail'>): ReactNode {
  const {customerId} = route.params;
  const {t} = useTranslation();
  const ledger = useLedger(customerId);
  const [tab, setTab] = useState<EntryTab>('jobs');
  if (!ledger) return <CustomerGone />;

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
      }>
      <FirstDownloadGate>
        <EntryList
          ledger={ledger}
          tab={tab}
          onTabChange={setTab}
          header={
            <>
              <BalanceCard ledger={ledger} />
              <MainActions customerId={customerId} showTab={setTab} />
              <LesserActions ledger={ledger} showTab={setTab} />
              <Visits ledger={ledger} />
              <ContactCard ledger={ledger} />
            </>
          }
        />
      </FirstDownloadGate>
    </Screen>
  );
}
