import type {Standing} from '@ustapad/core/domain/ledger/standing';
import type {Customer} from '@ustapad/core/domain/records/records';
import {dayOf, instantAt} from '@ustapad/core/domain/values/days';
import {nextVisit} from '@ustapad/core/domain/visits/openVisits';
import {useBook} from '@ustapad/core/hooks/useBook';
import {describeMatch} from '@ustapad/core/i18n/matchText';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useSearchText} from '@/hooks/useSearchText';
import {
  Amount,
  CustomerLink,
  DayName,
  Moment,
  TwoLines,
} from '@components/table/cells';
import type {Column} from '@components/table/ColumnHead';
import {Avatar} from '@components/ui/Avatar';
import {
  Balance,
  CustomerLabels,
  BalanceStatusPill,
} from '../components/BalanceStatus';

/** A column that none of the rows would fill leaves its room to the names. */
export function useCustomerColumns(
  rows: readonly Standing[],
): Column<Standing>[] {
  const {t} = useTranslation();
  const today = useBook(book => book.today);

  const columns: (Column<Standing> | false)[] = [
    {
      title: t('terms.sort.name'),
      sortBy: 'name',
      cell: ({customer}) => <Name customer={customer} />,
    },
    rows.some(row => nextVisit(row, today)) && {
      title: t('terms.sort.nextAppointment'),
      sortBy: 'nextAppointment',
      className: 'w-36 max-xl:hidden',
      cell: row => <NextVisit row={row} />,
    },
    {
      title: t('terms.sort.lastActivity'),
      sortBy: 'lastActivity',
      className: 'w-28 text-muted max-xl:hidden',
      cell: ({lastActivityAt}) => <DayName day={dayOf(lastActivityAt)} />,
    },
    rows.some(row => row.lastRemindedAt) && {
      title: t('customers.lastReminded'),
      sortBy: 'lastReminded',
      className: 'w-28 text-muted max-md:hidden',
      cell: ({lastRemindedAt}) =>
        lastRemindedAt && <DayName day={dayOf(lastRemindedAt)} />,
    },
    rows.some(row => row.overdue > 0) && {
      title: t('customers.overdue'),
      sortBy: 'overdue',
      className: 'w-[max(7rem,var(--amount-width))] text-right max-md:hidden',
      cell: ({overdue}) =>
        overdue > 0 && <Amount value={overdue} tone="overdue" />,
    },
    {
      title: t('terms.sort.balance'),
      sortBy: 'balance',
      className:
        'w-[max(9rem,var(--amount-width))] !pl-0 text-right md:w-[max(10rem,var(--amount-width))]',
      cell: row => (
        <div className="flex flex-col items-end">
          <Balance standing={row} />
          <BalanceStatusPill standing={row} />
        </div>
      ),
    },
  ];
  return columns.filter(column => column !== false);
}

function Name({customer}: {customer: Customer}): ReactNode {
  const {t} = useTranslation();
  const [search] = useSearchText();
  const match = useBook(book => {
    const found = book.standings.get(customer.id);
    return found && describeMatch(found, search, t);
  });
  const detail = match ?? customer.phone;
  return (
    <TwoLines
      lead={
        <div className="max-[1399px]:hidden">
          <Avatar name={customer.name} />
        </div>
      }
      detail={
        <div className="flex items-center gap-1">
          {detail && (
            <span className="mr-1 max-w-full shrink-0 truncate">{detail}</span>
          )}
          <span className="contents max-sm:hidden">
            <CustomerLabels customer={customer} most={2} />
          </span>
        </div>
      }>
      <CustomerLink opensRow customer={customer} />
    </TwoLines>
  );
}

function NextVisit({row}: {row: Standing}): ReactNode {
  const visit = useBook(book => nextVisit(row, book.today));
  if (!visit) return null;
  return visit.time ? (
    <Moment at={instantAt(visit.day, visit.time)} />
  ) : (
    <DayName day={visit.day} />
  );
}
