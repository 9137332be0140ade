import type {CustomerSort} from '@ustapad/core/domain/customers/customerList';
import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import {dayOf, instantAt} from '@ustapad/core/domain/values/days';
import {nextVisit} from '@ustapad/core/domain/visits/openVisits';
import {useBook} from '@ustapad/core/hooks/useBook';
import {describeMatch} from '@ustapad/core/i18n/matchText';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {CustomerLink, DayName, Moment, TwoLines} from '@components/table/cells';
import type {Column, Sorting} from '@components/table/ColumnHead';
import {Avatar} from '@components/ui/Avatar';
import {
  Balance,
  CustomerLabels,
  BalanceStatusPill,
} from '../components/BalanceStatus';
import {useCustomerQuery} from './useCustomerQuery';

const LARGEST_FIRST: CustomerSort[] = ['balance', 'lastActivity'];

export function useCustomerColumns(): Column<Ledger>[] {
  const {t} = useTranslation();
  const [query, change] = useCustomerQuery();

  function sortedBy(sort: CustomerSort): {title: string; sorting: Sorting} {
    const isCurrent = query.sort === sort;
    const direction =
      LARGEST_FIRST.includes(sort) === query.reversed
        ? 'ascending'
        : 'descending';
    return {
      title: t(`terms.sort.${sort}`),
      sorting: {
        direction: isCurrent ? direction : 'none',
        toggle: () => change({sort, reversed: isCurrent && !query.reversed}),
      },
    };
  }

  return [
    {
      ...sortedBy('name'),
      cell: ledger => (
        <TwoLines
          lead={<Avatar name={ledger.customer.name} />}
          detail={
            describeMatch(ledger, query.search, t) ?? ledger.customer.phone
          }>
          <CustomerLink opensRow customer={ledger.customer} />
        </TwoLines>
      ),
    },
    {
      title: t('labels.title'),
      className: 'w-[20%] max-xl:hidden',
      cell: ({customer}) => (
        <div className="flex items-center gap-1">
          <CustomerLabels customer={customer} most={2} />
        </div>
      ),
    },
    {
      ...sortedBy('nextAppointment'),
      className: 'w-40 max-md:hidden',
      cell: ledger => <NextVisit ledger={ledger} />,
    },
    {
      ...sortedBy('lastActivity'),
      className: 'w-32 text-muted max-md:hidden',
      cell: ({lastActivityAt}) => <DayName day={dayOf(lastActivityAt)} />,
    },
    {
      title: t('web.status'),
      className: 'w-36 max-xl:hidden',
      cell: ledger => <BalanceStatusPill ledger={ledger} />,
    },
    {
      ...sortedBy('balance'),
      className: 'w-36 text-right md:w-40',
      cell: ledger => (
        <>
          <Balance ledger={ledger} />
          <div className="xl:hidden">
            <BalanceStatusPill ledger={ledger} />
          </div>
        </>
      ),
    },
  ];
}

function NextVisit({ledger}: {ledger: Ledger}): ReactNode {
  const visit = useBook(book => nextVisit(ledger, book.today));
  if (!visit) return null;
  return visit.time ? (
    <Moment at={instantAt(visit.day, visit.time)} />
  ) : (
    <DayName day={visit.day} />
  );
}
