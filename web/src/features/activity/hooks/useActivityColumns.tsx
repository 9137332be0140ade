import {canBringBack} from '@ustapad/core/domain/activity/feedRows';
import type {Activity} from '@ustapad/core/domain/records/records';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {
  describeActivity,
  type ActivityText,
} from '@ustapad/core/i18n/activityText';
import {CalendarRange, MessageCircle, User, Wallet, Wrench} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {CustomerLink, TwoLines} from '@components/table/cells';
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

export function useActivityColumns(): Column<Activity>[] {
  const {t} = useTranslation();
  const format = useFormat();
  const book = useBook(state => state);
  const textOf = (line: Activity): ActivityText =>
    describeActivity(line, book, t, format);

  return [
    {
      title: t('web.when'),
      className: 'w-[88px] md:w-44',
      cell: ({at, deviceName}) => (
        <TwoLines detail={deviceName}>{format.time(at)}</TwoLines>
      ),
    },
    {
      title: t('web.whatHappened'),
      cell: line => <Event customerId={line.customerId} {...textOf(line)} />,
    },
    {
      title: t('jobs.field.amount'),
      className: 'w-32 text-right md:w-40',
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
