import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useShareReceipt} from '@/hooks/useShareReceipt';
import {List, SegmentedTabs} from '@components/ui';
import {
  ENTRY_TABS,
  useEntryRows,
  type EntryRow,
  type EntryTab,
} from '../../hooks/useEntryRows';
import {HistoryItem} from './HistoryItem';
import {InstallmentItem} from './InstallmentItem';
import {JobItem} from './JobItem';
import {NoEntries} from './NoEntries';
import {PaymentItem} from './PaymentItem';
import {PlanItem} from './PlanItem';

interface EntryListProps {
  ledger: Ledger;
  tab: EntryTab;
  onTabChange: (tab: EntryTab) => void;
  header: ReactNode;
}

/** The rows join into one ruled card. Each plan starts a card of its own. */
function frameOf(rows: readonly EntryRow[], index: number): string {
  const isFirst = index === 0 || rows[index]?.type === 'plan';
  const isLast = index === rows.length - 1 || rows[index + 1]?.type === 'plan';
  return `overflow-hidden border-x border-b border-border bg-card ${isFirst ? 'rounded-t-card border-t' : ''} ${isLast ? 'mb-gap rounded-b-card' : ''}`;
}

/** One list for all the tabs, so that changing tab keeps the page where it is. */
export function EntryList({
  ledger,
  tab,
  onTabChange,
  header,
}: EntryListProps): ReactNode {
  const customerId = ledger.customer.id;
  const {t} = useTranslation();
  const rows = useEntryRows(tab, ledger);
  const shareReceipt = useShareReceipt();

  function drawRow(row: EntryRow): ReactElement {
    switch (row.type) {
      case 'history':
        return <HistoryItem line={row.line} status={row.status} />;
      case 'job':
        return <JobItem job={row.record} progress={row.progress} />;
      case 'payment':
        return <PaymentItem payment={row.record} onReceipt={shareReceipt} />;
      case 'plan':
        return <PlanItem progress={row.progress} />;
      case 'installment':
        return (
          <InstallmentItem customerId={customerId} installment={row.record} />
        );
    }
  }

  return (
    <List
      data={rows}
      keyExtractor={row => row.record.id}
      getItemType={row => row.type}
      renderItem={({item, index}) => (
        <View className={frameOf(rows, index)}>{drawRow(item)}</View>
      )}
      separator="none"
      resetKey={customerId}
      ListHeaderComponent={
        <View className="gap-1.5 pb-2">
          {header}
          <SegmentedTabs
            options={ENTRY_TABS.map(value => ({
              value,
              label: t(`customers.tabs.${value}`),
            }))}
            value={tab}
            onChange={onTabChange}
          />
        </View>
      }
      empty={<NoEntries customerId={customerId} tab={tab} />}
    />
  );
}
