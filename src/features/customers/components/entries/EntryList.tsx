import type {Ledger} from '@ustapad/core/domain/ledger';
import {usePlan} from '@ustapad/core/hooks/usePlan';
import type {ReactElement, ReactNode} from 'react';

import {useShareReceipt} from '@/hooks/useShareReceipt';
import {List} from '@components/ui';
import {
  useEntryRows,
  type EntryRow,
  type EntryTab,
} from '../../hooks/useEntryRows';
import {InstallmentCard} from './InstallmentCard';
import {JobCard} from './JobCard';
import {NoEntries} from './NoEntries';
import {PaymentCard} from './PaymentCard';
import {PlanCard} from './PlanCard';

interface EntryListProps {
  ledger: Ledger;
  tab: EntryTab;
  header: ReactNode;
}

/** One list for all three tabs, so that changing tab keeps the page where it is. */
export function EntryList({ledger, tab, header}: EntryListProps): ReactNode {
  const customerId = ledger.customer.id;
  const plan = usePlan(ledger);
  const rows = useEntryRows(tab, ledger, plan);
  const shareReceipt = useShareReceipt();

  function drawRow(row: EntryRow): ReactElement {
    switch (row.type) {
      case 'job':
        return <JobCard job={row.record} standing={row.standing} />;
      case 'payment':
        return <PaymentCard payment={row.record} onReceipt={shareReceipt} />;
      case 'installment':
        return (
          <InstallmentCard customerId={customerId} installment={row.record} />
        );
    }
  }

  return (
    <List
      data={rows}
      keyExtractor={row => row.record.id}
      getItemType={row => row.type}
      renderItem={({item}) => drawRow(item)}
      resetKey={customerId}
      header={
        <>
          {header}
          {tab === 'installments' && plan && <PlanCard view={plan} />}
        </>
      }
      empty={<NoEntries customerId={customerId} tab={tab} />}
    />
  );
}
