import type {EntryRow} from '@ustapad/core/domain/ledger/entries';
import {sortNewestFirst} from '@ustapad/core/domain/ledger/history';
import type {
  Customer,
  Job,
  Payment,
} from '@ustapad/core/domain/records/records';
import type {TableField} from '@ustapad/core/domain/tables/tableField';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {Translate} from '@ustapad/core/i18n/i18n';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {CustomerLink, TwoLines} from './cells';
import type {Column} from './ColumnHead';

type AnyEntryRow = EntryRow<Job | Payment>;

/** Whose jobs or payments a table lists. */
export type EntryScope = 'everyone' | 'oneCustomer';

/** The fields that tables of jobs and of payments start with. */
export function leadingFields(t: Translate): TableField<AnyEntryRow>[] {
  return [
    {
      id: 'date',
      title: t('jobs.field.date'),
      type: 'day',
      value: ({record}) => record.date,
    },
    {
      id: 'customer',
      title: t('customers.one'),
      type: 'text',
      value: ({customer}) => customer.name,
    },
  ];
}

/** On a narrow screen, an entry's title has no column of its own and goes under the customer's name. */
export function useLeadingColumns<Row extends AnyEntryRow>(
  scope: EntryScope,
  titleOf: (row: Row) => string,
): Column<Row>[] {
  const {t} = useTranslation();
  const format = useFormat();
  const date: Column<AnyEntryRow> = {
    title: t('jobs.field.date'),
    sortBy: 'date',
    cell: ({record}) => format.day(record.date),
  };
  if (scope === 'oneCustomer')
    return [
      {
        ...date,
        className:
          'w-[72px] text-muted max-md:!whitespace-normal max-md:text-caption md:w-[120px]',
      },
    ];
  return [
    {...date, className: 'w-32 text-muted max-xl:hidden'},
    {
      title: t('customers.one'),
      sortBy: 'customer',
      className: 'max-md:pl-card md:w-[30%] md:max-xl:pl-page',
      cell: row => (
        <TwoLines
          detail={
            <span className="xl:hidden">
              {format.day(row.record.date)}
              <span className="sm:hidden"> · {titleOf(row)}</span>
            </span>
          }>
          <CustomerLink customer={row.customer} />
        </TwoLines>
      ),
    },
  ];
}

/** One customer's jobs or payments, newest first. */
export function useEntryRows<Entry extends Job | Payment>(
  customer: Customer,
  entries: readonly Entry[],
): EntryRow<Entry>[] {
  return useMemo(
    () => sortNewestFirst(entries).map(record => ({record, customer})),
    [customer, entries],
  );
}
