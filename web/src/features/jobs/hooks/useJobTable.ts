import {dueDateOf} from '@ustapad/core/domain/ledger/debts';
import type {EntryRow} from '@ustapad/core/domain/ledger/entries';
import {
  entryTotals,
  type EntryTotals,
} from '@ustapad/core/domain/ledger/entryTotals';
import type {Book} from '@ustapad/core/domain/ledger/book';
import type {JobProgress} from '@ustapad/core/domain/ledger/jobProgress';
import {JOB_KINDS, type Job} from '@ustapad/core/domain/records/records';
import {searchedAmount} from '@ustapad/core/domain/tables/searchRows';
import {useBook} from '@ustapad/core/hooks/useBook';
import type {Translate} from '@ustapad/core/i18n/i18n';
import {jobTitle} from '@ustapad/core/i18n/jobTitle';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {
  leadingFields,
  useLeadingColumns,
  type EntryScope,
} from '@components/table/entryParts';
import type {RecordTableProps} from '@components/table/RecordTable';
import {useTable, type TableSpec} from '@components/table/useTable';
import {useJobColumns} from './useJobColumns';
import {jobProgress} from './useJobProgress';

type Row = EntryRow<Job>;

const STATUSES = [
  'overdue',
  'inPlan',
  'paid',
  'partlyWrittenOff',
  'writtenOff',
] as const;

function specOf(scope: EntryScope, book: Book, t: Translate): TableSpec<Row> {
  const progressOf = ({record, customer}: Row): JobProgress =>
    jobProgress(record.id, book.ledgers.get(customer.id), book.today);
  const leftOf = (row: Row): number =>
    progressOf(row).open + progressOf(row).onPlans;
  const kindNames = t('terms.jobKind', {returnObjects: true});
  const statusNames = t('terms.jobStatus', {returnObjects: true});
  return {
    fields: [
      ...leadingFields(t),
      {
        id: 'type',
        title: t('activity.filter'),
        type: 'text',
        value: ({record}) => kindNames[record.kind],
      },
      {
        id: 'description',
        title: t('jobs.field.description'),
        type: 'text',
        value: ({record}) => jobTitle(record, t),
      },
      {
        id: 'due',
        title: t('jobs.field.dueDate'),
        type: 'day',
        value: ({record}) => dueDateOf(record),
      },
      {
        id: 'status',
        title: t('web.status'),
        type: 'text',
        value: row => statusNames[progressOf(row).status],
      },
      {
        id: 'amount',
        title: t('jobs.field.amount'),
        type: 'money',
        value: ({record}) => record.amount,
      },
      {id: 'left', title: t('web.jobs.left'), type: 'money', value: leftOf},
    ],
    filters: [
      {
        param: 'status',
        label: t('web.status'),
        allLabel: t('web.jobs.allStatuses'),
        options: [
          {id: 'unpaid', name: t('web.jobs.unpaid')},
          ...STATUSES.map(id => ({id, name: statusNames[id]})),
        ],
        matches: (row, id) =>
          id === 'unpaid' ? leftOf(row) > 0 : progressOf(row).status === id,
      },
      {
        param: 'type',
        label: t('activity.filter'),
        allLabel: t(
          scope === 'everyone' ? 'web.jobs.withoutOpenings' : 'web.allTypes',
        ),
        options: JOB_KINDS.map(id => ({id, name: kindNames[id]})),
        matches: ({record}, id) => record.kind === id,
      },
    ],
    searchIn: ({record, customer}) => [
      scope === 'everyone' ? customer.name : null,
      jobTitle(record, t),
      searchedAmount(record.amount),
    ],
  };
}

/** The props of a `RecordTable` of these jobs, and what those that it shows come to. */
export function useJobTable(
  rows: readonly Row[],
  scope: EntryScope,
): {tableProps: RecordTableProps<Row>; sums: EntryTotals} {
  const {t} = useTranslation();
  const book = useBook(state => state);
  const spec = useMemo(() => specOf(scope, book, t), [book, scope, t]);
  const table = useTable(rows, spec);
  const sums = entryTotals({jobs: table.rows.map(({record}) => record)});
  const rareTotals = [
    {label: t('web.jobs.opening'), amount: sums.openingDebt},
    {label: t('reports.refunded'), amount: sums.refunded},
  ].filter(({amount}) => amount > 0);

  return {
    sums,
    tableProps: {
      label: t('customers.tabs.jobs'),
      table,
      columns: [
        ...useLeadingColumns<Row>(scope, ({record}) => jobTitle(record, t)),
        ...useJobColumns(scope),
      ],
      keyOf: ({record}) => record.id,
      totals: [
        {label: t('reports.billed'), amount: sums.billed},
        ...rareTotals,
      ],
    },
  };
}
