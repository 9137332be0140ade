import type {EntryRow} from '@ustapad/core/domain/ledger/entries';
import {sortNewestFirst} from '@ustapad/core/domain/ledger/history';
import type {
  Customer,
  Job,
  Payment,
} from '@ustapad/core/domain/records/records';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {CustomerLink, TwoLines} from './cells';
import type {Column} from './ColumnHead';
import {DataTable} from './DataTable';

interface EntryTableProps<Entry> {
  label: string;
  /** Those after the date and the customer. */
  columns: Column<EntryRow<Entry>>[];
  empty: ReactNode;
}

/** Jobs or payments across all customers. */
export function EntryTable<Entry extends Job | Payment>({
  columns,
  ...table
}: EntryTableProps<Entry> & {rows: EntryRow<Entry>[]}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const leading: Column<EntryRow<Entry>>[] = [
    {
      title: t('jobs.field.date'),
      className: 'w-32 text-muted max-xl:hidden',
      cell: ({record}) => format.day(record.date),
    },
    {
      title: t('customers.one'),
      className: 'max-md:pl-card md:w-1/4 md:max-xl:pl-page',
      cell: ({customer, record}) => (
        <TwoLines
          detail={<span className="xl:hidden">{format.day(record.date)}</span>}>
          <CustomerLink customer={customer} />
        </TwoLines>
      ),
    },
  ];
  return (
    <DataTable
      {...table}
      columns={[...leading, ...columns]}
      keyOf={({record}) => record.id}
    />
  );
}

/** One customer's jobs or payments. */
export function CustomerEntryTable<Entry extends Job | Payment>({
  customer,
  entries,
  columns,
  ...table
}: EntryTableProps<Entry> & {
  customer: Customer;
  entries: readonly Entry[];
}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const rows = useMemo(
    () => sortNewestFirst(entries).map(record => ({record, customer})),
    [customer, entries],
  );
  const date: Column<EntryRow<Entry>> = {
    title: t('jobs.field.date'),
    className:
      'w-[72px] text-muted max-md:!whitespace-normal max-md:text-caption md:w-[120px]',
    cell: ({record}) => format.day(record.date),
  };
  return (
    <DataTable
      {...table}
      rows={rows}
      columns={[date, ...columns]}
      keyOf={({record}) => record.id}
    />
  );
}
