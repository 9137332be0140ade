import {canBringBack} from '@ustapad/core/domain/activity/feedRows';
import type {Activity} from '@ustapad/core/domain/records/records';
import {dayOf} from '@ustapad/core/domain/values/days';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {
  describeActivity,
  type ActivityText,
} from '@ustapad/core/i18n/activityText';
import {CalendarRange, MessageCircle, User, Wallet, Wrench} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {CustomerLink, DayName, TwoLines} from '@components/table/cells';
import type {Column} from '@components/table/ColumnHead';
import {IconBadge} from '@components/ui/IconBadge';
import {BringBackButton} from '../components/BringBackButton';

const ICONS = {
  jobs: Wrench,
  payments: Wallet,
  customers: User,
  plans: CalendarRange,
  reminders: MessageCircle,
};

/** A line that is not under its day's heading names the day itself. */
export function useActivityColumns(isByDay: boolean): Column<Activity>[] {
  const {t} = useTranslation();
  const format = useFormat();
  const book = useBook(state => state);
  const textOf = (line: Activity): ActivityText =>
    describeActivity(line, book, t, format);

  return [
    {
      title: t('web.when'),
      sortBy: 'day',
      className: isByDay ? 'w-[88px] md:w-44' : 'w-28 md:w-52',
      cell: ({at, deviceName}) =>
        isByDay ? (
          <TwoLines detail={deviceName}>{format.time(at)}</TwoLines>
        ) : (
          <TwoLines
            detail={[format.time(at), deviceName].filter(Boolean).join(' · ')}>
            <DayName day={dayOf(at)} />
          </TwoLines>
        ),
    },
    {
      title: t('customers.one'),
      sortBy: 'customer',
      cell: line => <Event customerId={line.customerId} {...textOf(line)} />,
    },
    {
      title: t('jobs.field.amount'),
      sortBy: 'amount',
      className: 'w-[max(8rem,var(--amount-width))] text-right md:w-44',
      cell: line =>
        canBringBack(line, book) ? (
          <BringBackButton
            customerId={line.customerId}
            name={textOf(line).customerName}
          />
        ) : (
          <Amounts {...textOf(line)} />
        ),
    },
  ];
}

function Event({
  customerId,
  customerName,
  kind,
  tone,
  event,
  details,
}: ActivityText & Pick<Activity, 'customerId'>): ReactNode {
  const whatHappened = [event, ...details].join(' · ');
  return (
    <TwoLines
      lead={
        <div className="max-md:hidden">
          <IconBadge icon={ICONS[kind]} tone={tone} />
        </div>
      }
      detail={<span title={whatHappened}>{whatHappened}</span>}>
      <CustomerLink opensRow customer={{id: customerId, name: customerName}} />
    </TwoLines>
  );
}

function Amounts({amount, amountBefore}: ActivityText): ReactNode {
  return (
    <div className="flex flex-col items-end tabular-nums">
      {amountBefore && <del className="text-muted">{amountBefore}</del>}
      <span className="font-semibold">{amount}</span>
    </div>
  );
}
