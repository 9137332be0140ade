import type {Book} from '@ustapad/core/domain/ledger/book';
import type {EntryRow} from '@ustapad/core/domain/ledger/entries';
import {entryTotals} from '@ustapad/core/domain/ledger/entryTotals';
import type {Money} from '@ustapad/core/domain/records/fields';
import {
  PAYMENT_KINDS,
  PAYMENT_METHODS,
  type Payment,
} from '@ustapad/core/domain/records/records';
import {searchedAmount} from '@ustapad/core/domain/tables/searchRows';
import {useBook} from '@ustapad/core/hooks/useBook';
import {paymentPurpose, paymentTitle} from '@ustapad/core/i18n/entryText';
import type {Translate} from '@ustapad/core/i18n/i18n';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {
  leadingFields,
  useLeadingColumns,
  type EntryScope,
} from '@components/table/entryParts';
import type {RecordTableProps} from '@components/table/RecordTable';
import {useTable, type TableSpec} from '@components/table/useTable';
import {usePaymentColumns} from './usePaymentColumns';

type Row = EntryRow<Payment>;

function specOf(scope: EntryScope, book: Book, t: Translate): TableSpec<Row> {
  // Looked up once, since translating for each of 50,000 rows would hold up a sort.
  const terms = t('terms', {returnObjects: true});
  const methodOf = ({record: {kind, method}}: Row): string =>
    kind === 'payment' ? terms.method[method] : terms.paymentKind[kind];
  return {
    fields: [
      ...leadingFields(t),
      {
        id: 'method',
        title: t('payments.field.method'),
        type: 'text',
        value: methodOf,
      },
      {
        id: 'purpose',
        title: t('web.payments.purpose'),
        type: 'text',
        value: ({record}) => paymentPurpose(record, book, t),
      },
      {
        id: 'note',
        title: t('payments.field.note'),
        type: 'text',
        value: ({record}) => record.note,
      },
      {
        id: 'receipt',
        title: t('web.receiptNo'),
        type: 'number',
        value: ({record}) => record.receiptNo,
      },
      {
        id: 'amount',
        title: t('payments.field.amount'),
        type: 'money',
        value: ({record}) => record.amount,
      },
    ],
    filters: [
      {
        param: 'method',
        label: t('payments.field.method'),
        allLabel: t('web.payments.allMethods'),
        options: PAYMENT_METHODS.map(id => ({id, name: terms.method[id]})),
        matches: ({record}, id) =>
          record.kind === 'payment' && record.method === id,
      },
      {
        param: 'type',
        label: t('activity.filter'),
        allLabel: t('web.allTypes'),
        options: PAYMENT_KINDS.map(id => ({id, name: terms.paymentKind[id]})),
        matches: ({record}, id) => record.kind === id,
      },
    ],
    searchIn: row => [
      scope === 'everyone' ? row.customer.name : null,
      methodOf(row),
      paymentPurpose(row.record, book, t),
      row.record.note,
      row.record.receiptNo,
      searchedAmount(row.record.amount),
    ],
  };
}

/** The props of a `RecordTable` of these payments, and what those that it shows come to. */
export function usePaymentTable(
  rows: readonly Row[],
  scope: EntryScope,
): {tableProps: RecordTableProps<Row>; received: Money; notMoney: Money} {
  const {t} = useTranslation();
  const book = useBook(state => state);
  const spec = useMemo(() => specOf(scope, book, t), [book, scope, t]);
  const table = useTable(rows, spec);
  const {received, writtenOff, openingCredit} = entryTotals({
    payments: table.rows.map(({record}) => record),
  });
  const notMoney = writtenOff + openingCredit;
  const rareTotals =
    notMoney > 0 ? [{label: t('web.payments.notMoney'), amount: notMoney}] : [];

  return {
    received,
    notMoney,
    tableProps: {
      label: t('customers.tabs.payments'),
      table,
      columns: [
        ...useLeadingColumns<Row>(scope, ({record}) => paymentTitle(record, t)),
        ...usePaymentColumns(scope),
      ],
      keyOf: ({record}) => record.id,
      totals: [
        {label: t('web.payments.received'), amount: received},
        ...rareTotals,
      ],
    },
  };
}
