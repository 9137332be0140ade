import type {Day, Instant, Money} from '@ustapad/core/domain/records/fields';
import type {Customer} from '@ustapad/core/domain/records/records';
import {dayOf} from '@ustapad/core/domain/values/days';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {nearDayName} from '@ustapad/core/i18n/dayText';
import {clsx} from 'clsx';
import type {ComponentProps, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';

import {TEXT_TONES, type Tone} from '@theme/tones';

interface TwoLinesProps {
  lead?: ReactNode;
  detail?: ReactNode;
  children: ReactNode;
}

export function TwoLines({lead, detail, children}: TwoLinesProps): ReactNode {
  return (
    <div className="flex min-w-0 items-center gap-3">
      {lead}
      <div className="min-w-0 flex-1">
        {children}
        <div className="truncate text-caption text-muted">{detail}</div>
      </div>
    </div>
  );
}

export function RowButton(props: ComponentProps<'button'>): ReactNode {
  return (
    <button
      type="button"
      data-opens-row
      className="block max-w-full truncate rounded-sm font-medium leading-6"
      {...props}
    />
  );
}

export function CustomerLink({
  customer,
  opensRow,
}: {
  customer: Pick<Customer, 'id' | 'name'>;
  opensRow?: true;
}): ReactNode {
  return (
    <Link
      to={`/customers/${customer.id}`}
      data-opens-row={opensRow}
      className="block w-fit max-w-full truncate rounded-sm font-medium leading-6 hover:text-brand hover:underline">
      {customer.name}
    </Link>
  );
}

export function Amount({value, tone}: {value: Money; tone?: Tone}): ReactNode {
  return (
    <span
      className={clsx(
        'whitespace-nowrap font-semibold tabular-nums',
        tone && TEXT_TONES[tone],
      )}>
      {useFormat().money(value)}
    </span>
  );
}

export function DayName({day}: {day: Day}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useBook(book => book.today);
  return nearDayName(day, today, t) ?? format.day(day);
}

export function Moment({at}: {at: Instant}): ReactNode {
  return (
    <TwoLines detail={useFormat().time(at)}>
      <DayName day={dayOf(at)} />
    </TwoLines>
  );
}
