import {
  ACTIVITY_KINDS,
  KIND_OF_ACTIVITY,
} from '@ustapad/core/domain/activity/activityFeed';
import type {Book} from '@ustapad/core/domain/ledger/book';
import type {Activity} from '@ustapad/core/domain/records/records';
import {searchedAmount} from '@ustapad/core/domain/tables/searchRows';
import {dayOf} from '@ustapad/core/domain/values/days';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {describeActivity} from '@ustapad/core/i18n/activityText';
import type {Formatter} from '@ustapad/core/i18n/format';
import type {Translate} from '@ustapad/core/i18n/i18n';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {useTable, type Table, type TableSpec} from '@components/table/useTable';

function specOf(
  book: Book,
  t: Translate,
  format: Formatter,
): TableSpec<Activity> {
  const {customers, payments} = book.records;
  const nameOf = ({customerId}: Activity): string | null =>
    customers.get(customerId)?.name ?? null;

  function whatHappened(line: Activity): string {
    const {event, details} = describeActivity(line, book, t, format);
    return [event, ...details].join(' · ');
  }

  return {
    fields: [
      {
        id: 'day',
        title: t('jobs.field.date'),
        type: 'day',
        value: ({at}) => dayOf(at),
      },
      {
        id: 'time',
        title: t('customers.field.appointmentTime'),
        type: 'text',
        value: ({at}) => format.time(at),
      },
      {id: 'customer', title: t('customers.one'), type: 'text', value: nameOf},
      {
        id: 'event',
        title: t('web.whatHappened'),
        type: 'text',
        value: whatHappened,
      },
      {
        id: 'device',
        title: t('web.activity.device'),
        type: 'text',
        value: ({deviceName}) => deviceName,
      },
      {
        id: 'before',
        title: t('web.activity.amountBefore'),
        type: 'money',
        value: ({amountBefore}) => amountBefore,
      },
      {
        id: 'amount',
        title: t('jobs.field.amount'),
        type: 'money',
        value: ({amountAfter}) => amountAfter,
      },
    ],
    filters: [
      {
        param: 'type',
        label: t('activity.filter'),
        allLabel: t('web.allTypes'),
        options: ACTIVITY_KINDS.map(id => ({
          id,
          name: t(`activity.kind.${id}`),
        })),
        matches: ({type}, id) => KIND_OF_ACTIVITY[type] === id,
      },
    ],
    searchIn: line => [
      nameOf(line),
      line.summary,
      line.deviceName,
      payments.get(line.refId)?.receiptNo ?? null,
      searchedAmount(line.amountBefore),
      searchedAmount(line.amountAfter),
    ],
  };
}

/** The lines must be newest first. */
export function useActivityTable(lines: readonly Activity[]): Table<Activity> {
  const {t} = useTranslation();
  const format = useFormat();
  const book = useBook(state => state);
  const spec = useMemo(() => specOf(book, t, format), [book, format, t]);
  return useTable(lines, spec);
}
