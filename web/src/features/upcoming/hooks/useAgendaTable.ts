import type {CalendarItem} from '@ustapad/core/domain/calendar/calendar';
import type {Book} from '@ustapad/core/domain/ledger/book';
import type {Money} from '@ustapad/core/domain/records/fields';
import {searchedAmount} from '@ustapad/core/domain/tables/searchRows';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {paymentPurpose} from '@ustapad/core/i18n/entryText';
import type {Formatter} from '@ustapad/core/i18n/format';
import type {Translate} from '@ustapad/core/i18n/i18n';
import {timeOfVisit} from '@ustapad/core/i18n/stopText';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {useTable, type Table, type TableSpec} from '@components/table/useTable';

function amountOf(item: CalendarItem): Money | null {
  return item.kind === 'appointment' ? null : item.amount;
}

function specOf(
  book: Book,
  t: Translate,
  format: Formatter,
): TableSpec<CalendarItem> {
  const kindNames = t('calendar.kind', {returnObjects: true});
  const subjectOf = (item: CalendarItem): string | null =>
    item.kind === 'appointment'
      ? item.visit.work
      : paymentPurpose({jobId: item.id, installmentId: item.id}, book, t);
  return {
    fields: [
      {
        id: 'day',
        title: t('calendar.field.day'),
        type: 'day',
        firstDirection: 'ascending',
        value: ({day}) => day,
      },
      {
        id: 'time',
        title: t('customers.field.appointmentTime'),
        type: 'text',
        value: item =>
          item.kind === 'appointment' ? timeOfVisit(item.visit, format) : null,
      },
      {
        id: 'customer',
        title: t('customers.one'),
        type: 'text',
        value: ({customer}) => customer.name,
      },
      {
        id: 'phone',
        title: t('customers.field.phone'),
        type: 'text',
        value: ({customer}) => customer.phone,
      },
      {
        id: 'type',
        title: t('activity.filter'),
        type: 'text',
        value: ({kind}) => kindNames[kind],
      },
      {
        id: 'subject',
        title: t('jobs.field.description'),
        type: 'text',
        value: subjectOf,
      },
      {
        id: 'amount',
        title: t('jobs.field.amount'),
        type: 'money',
        value: amountOf,
      },
    ],
    filters: [
      {
        param: 'type',
        label: t('activity.filter'),
        allLabel: t('web.allTypes'),
        options: Object.entries(kindNames).map(([id, name]) => ({id, name})),
        matches: ({kind}, id) => kind === id,
      },
    ],
    searchIn: item => [
      item.customer.name,
      item.customer.address,
      subjectOf(item),
      searchedAmount(amountOf(item)),
    ],
  };
}

export function useAgendaTable(
  items: readonly CalendarItem[],
): Table<CalendarItem> {
  const {t} = useTranslation();
  const format = useFormat();
  const book = useBook(state => state);
  const spec = useMemo(() => specOf(book, t, format), [book, format, t]);
  return useTable(items, spec);
}
