import {labelsOf} from '@ustapad/core/domain/customers/customerList';
import type {Book} from '@ustapad/core/domain/ledger/book';
import {dayOf} from '@ustapad/core/domain/values/days';
import {nextVisit} from '@ustapad/core/domain/visits/openVisits';
import {useCustomerList} from '@ustapad/core/hooks/customers/useCustomerList';
import {useBook} from '@ustapad/core/hooks/useBook';
import type {Translate} from '@ustapad/core/i18n/i18n';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {
  useSortedRows,
  type SortableField,
} from '@components/table/useSortedRows';
import type {Table} from '@components/table/useTable';
import type {CustomerRow} from '../customerRow';
import {useCustomerQuery} from './useCustomerQuery';

function fieldsOf(book: Book, t: Translate): SortableField<CustomerRow>[] {
  function labelNames({customer}: CustomerRow): string | null {
    const {group, tags} = labelsOf(customer, book);
    return (
      (group ? [group, ...tags] : tags).map(({name}) => name).join(', ') || null
    );
  }

  /** A visit with no time follows the day's others. */
  function visitKey(row: CustomerRow): string | null {
    const visit = nextVisit(row, book.today);
    return visit && `${visit.day} ${visit.time ?? '24:00'}`;
  }

  return [
    {
      id: 'name',
      title: t('terms.sort.name'),
      type: 'text',
      value: ({customer}) => customer.name,
    },
    {
      id: 'phone',
      title: t('customers.field.phone'),
      type: 'text',
      value: ({customer}) => customer.phone,
    },
    {id: 'labels', title: t('labels.title'), type: 'text', value: labelNames},
    {
      id: 'nextAppointment',
      title: t('terms.sort.nextAppointment'),
      type: 'day',
      firstDirection: 'ascending',
      value: row => nextVisit(row, book.today)?.day ?? null,
      sortKey: visitKey,
    },
    {
      id: 'lastActivity',
      title: t('terms.sort.lastActivity'),
      type: 'day',
      value: row => dayOf(row.lastActivityAt),
      sortKey: row => row.lastActivityAt,
    },
    {
      id: 'lastReminded',
      title: t('customers.lastReminded'),
      type: 'day',
      value: row => row.lastRemindedAt && dayOf(row.lastRemindedAt),
      sortKey: row => row.lastRemindedAt,
    },
    {
      id: 'overdue',
      title: t('customers.overdue'),
      type: 'money',
      value: row => row.overdue || null,
    },
    {
      id: 'balance',
      title: t('terms.sort.balance'),
      type: 'money',
      value: row => row.balance,
    },
  ];
}

/** Customers are filtered and searched as on the phone, with the best match first. */
export function useCustomerTable(): Table<CustomerRow> {
  const {t} = useTranslation();
  const book = useBook(state => state);
  const [query] = useCustomerQuery();
  const listed = useCustomerList({...query, sort: 'name', reversed: false});
  const rows = useMemo(
    (): CustomerRow[] => listed.flatMap(({id}) => book.ledgers.get(id) ?? []),
    [book, listed],
  );
  const fields = useMemo(() => fieldsOf(book, t), [book, t]);
  return useSortedRows(rows, fields);
}
