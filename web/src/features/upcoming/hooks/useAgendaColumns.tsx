import type {CalendarItem} from '@ustapad/core/domain/calendar/calendar';
import {weekdayOf} from '@ustapad/core/domain/values/days';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {paymentPurpose} from '@ustapad/core/i18n/entryText';
import {timeOfVisit} from '@ustapad/core/i18n/stopText';
import {CalendarClock, CalendarRange, Wrench} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Amount, CustomerLink, DayName, TwoLines} from '@components/table/cells';
import type {Column} from '@components/table/ColumnHead';
import {IconBadge, type IconBadgeProps} from '@components/ui/IconBadge';

const BADGES: Record<CalendarItem['kind'], IconBadgeProps> = {
  appointment: {icon: CalendarClock, tone: 'brand'},
  installment: {icon: CalendarRange, tone: 'owed'},
  job: {icon: Wrench, tone: 'owed'},
};

export function useAgendaColumns(): Column<CalendarItem>[] {
  const {t} = useTranslation();
  const format = useFormat();
  return [
    {
      title: t('calendar.field.day'),
      sortBy: 'day',
      className: 'w-28 md:w-36',
      cell: ({day}) => (
        <TwoLines detail={format.weekdayNames[weekdayOf(day)]}>
          <DayName day={day} />
        </TwoLines>
      ),
    },
    {
      title: t('customers.one'),
      sortBy: 'customer',
      cell: ({customer}) => (
        <TwoLines detail={customer.phone}>
          <CustomerLink opensRow customer={customer} />
        </TwoLines>
      ),
    },
    {
      title: t('activity.filter'),
      sortBy: 'type',
      className: 'max-md:hidden',
      cell: item => <Subject item={item} />,
    },
    {
      title: t('web.upcoming.timeOrAmount'),
      sortBy: 'amount',
      className:
        'w-[max(7rem,var(--amount-width))] text-right max-md:[&>button]:whitespace-normal max-md:[&>button]:text-right md:w-44',
      cell: item => (
        <div className="flex justify-end font-semibold">
          {item.kind === 'appointment' ? (
            <span className="text-brand">
              {timeOfVisit(item.visit, format)}
            </span>
          ) : (
            <Amount value={item.amount} />
          )}
        </div>
      ),
    },
  ];
}

function Subject({item}: {item: CalendarItem}): ReactNode {
  const {t} = useTranslation();
  const {id, kind, customer} = item;
  const work = kind === 'appointment' && item.visit.work;
  const purpose = useBook(book =>
    paymentPurpose({jobId: id, installmentId: id}, book, t),
  );
  return (
    <TwoLines
      lead={<IconBadge {...BADGES[kind]} />}
      detail={kind === 'appointment' ? customer.address : purpose}>
      {work || t(`calendar.kind.${kind}`)}
    </TwoLines>
  );
}
