import type {Activity} from '@ustapad/core/domain/records/records';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {
  describeActivity,
  type ActivityText,
} from '@ustapad/core/i18n/activityText';
import {ACTIVITY_TONES} from '@ustapad/core/theme/tones';
import {CalendarRange, MessageCircle, User, Wallet, Wrench} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {CustomerLink, Moment, TwoLines} from '@components/table/cells';
import type {Column} from '@components/table/ColumnHead';
import {IconBadge} from '@components/ui/IconBadge';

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
      className: 'w-[104px] md:w-36',
      cell: ({at}) => <Moment at={at} />,
    },
    {
      title: t('customers.one'),
      cell: line => (
        <TwoLines
          detail={<span className="md:hidden">{textOf(line).event}</span>}>
          <CustomerLink
            opensRow
            customer={{id: line.customerId, name: textOf(line).customerName}}
          />
        </TwoLines>
      ),
    },
    {
      title: t('web.whatHappened'),
      className: 'w-[36%] max-md:hidden',
      cell: line => <Event {...textOf(line)} />,
    },
    {
      title: t('jobs.field.amount'),
      className: 'w-32 text-right md:w-40',
      cell: line => <Amounts {...textOf(line)} />,
    },
  ];
}

function Event({kind, event, detail}: ActivityText): ReactNode {
  return (
    <TwoLines
      lead={<IconBadge icon={ICONS[kind]} tone={ACTIVITY_TONES[kind]} />}
      detail={detail}>
      {event}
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
