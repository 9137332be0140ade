import type {Standing} from '@ustapad/core/domain/ledger/standing';
import type {Day} from '@ustapad/core/domain/records/fields';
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
import {useCustomerQuery} from './useCustomerQuery';
import {useLabelsOf, type LabelsOf} from './useLabelsOf';

function fieldsOf(
  today: Day,
  labelsOf: LabelsOf,
  t: Translate,
): SortableField<Standing>[] {
  function labelNames({customer}: Standing): string | null {
    const {group, tags} = labelsOf(customer);
    return (
      (group ? [group, ...tags] : tags).map(({name}) => name).join(', ') || null
    );
  }

  /** A visit with no time follows the day's others. */
  function visitKey(row: Standing): string | null {
    const visit = nextVisit(row, today);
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
      value: row => nextVisit(row, today)?.day ?? null,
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
export function useCustomerTable(): Table<Standing> {
  const {t} = useTranslation();
  const standings = useBook(book => book.standings);
  const today = useBook(book => book.today);
  const labelsOf = useLabelsOf();
  const [query] = useCustomerQuery();
  const listed = useCustomerList({...query, sort: 'name', reversed: false});
  // Until the book is whole, this filter would list only some of its customers.
  const awaitsAging = useBook(book => query.aging !== null && !book.isWhole);
  const rows = useMemo(
    () =>
      awaitsAging ? [] : listed.flatMap(({id}) => standings.get(id) ?? []),
    [awaitsAging, listed, standings],
  );
  const fields = useMemo(
    () => fieldsOf(today, labelsOf, t),
    [labelsOf, t, today],
  );
  return useSortedRows(rows, fields);
}
