import type {FlashListRef} from '@shopify/flash-list';
import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import {useRef, type ReactElement, type ReactNode} from 'react';

import {useShareReceipt} from '@/hooks/useShareReceipt';
import {List} from '@components/ui';
import {
  useEntryRows,
  type EntryRow,
  type EntryTab,
} from '../../hooks/useEntryRows';
import {EntryTabs} from './EntryTabs';
import {InstallmentCard} from './InstallmentCard';
import {JobCard} from './JobCard';
import {NoEntries} from './NoEntries';
import {PaymentCard} from './PaymentCard';
import {PlanCard} from './PlanCard';

interface EntryListProps {
  ledger: Ledger;
  tab: EntryTab;
  onTabChange: (tab: EntryTab) => void;
  header: ReactNode;
}

/** One list for all three tabs, so that changing tab keeps the page where it is. */
export function EntryList({
  ledger,
  tab,
  onTabChange,
  header,
}: EntryListProps): ReactNode {
  const customerId = ledger.customer.id;
  const rows = useEntryRows(tab, ledger);
  const shareReceipt = useShareReceipt();
  const list = useRef<FlashListRef<EntryRow>>(null);

  function drawRow(row: EntryRow): ReactElement {
    switch (row.type) {
      case 'job':
        return <JobCard job={row.record} progress={row.progress} />;
      case 'payment':
        return <PaymentCard payment={row.record} onReceipt={shareReceipt} />;
      case 'plan':
        return <PlanCard progress={row.progress} />;
      case 'installment':
        return (
          <InstallmentCard customerId={customerId} installment={row.record} />
        );
    }
  }

  return (
    <List
      ref={list}
      data={rows}
      keyExtractor={row => row.record.id}
      getItemType={row => row.type}
      renderItem={({item}) => drawRow(item)}
      resetKey={customerId}
      header={
        <>
          {header}
          <EntryTabs
            value={tab}
            onChange={onTabChange}
            scrollTo={offset =>
              list.current?.scrollToOffset({offset, animated: true})
            }
          />
        </>
      }
      empty={<NoEntries customerId={customerId} tab={tab} />}
    />
  );
}
