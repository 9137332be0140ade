import {DEFAULT_QUERY} from '@ustapad/core/domain/customers/customerList';
import type {Standing} from '@ustapad/core/domain/ledger/standing';
import {sumOf} from '@ustapad/core/domain/values/money';
import {useIsListComplete} from '@ustapad/core/hooks/customers/useCustomerList';
import {useBook} from '@ustapad/core/hooks/useBook';
import {SearchX} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useQueryParams} from '@/hooks/useQueryParams';
import {RecordTable} from '@components/table/RecordTable';
import {useSelectionColumn} from '@components/table/useSelectionColumn';
import {Button} from '@components/ui/Button';
import {EmptyState} from '@components/ui/EmptyState';
import {addressOfFilters} from '../../customerQuery';
import {useCustomerColumns} from '../../hooks/useCustomerColumns';
import {useCustomerQuery} from '../../hooks/useCustomerQuery';
import {useCustomerTable} from '../../hooks/useCustomerTable';
import {useWaitForMatches} from '../../hooks/useWaitForMatches';
import {CustomerFilters, useChosenFilters} from './CustomerFilters';
import {SelectionBar} from './SelectionBar';

export function CustomerTable(): ReactNode {
  const {t} = useTranslation();
  const standings = useBook(book => book.standings);
  const table = useCustomerTable();
  const [query] = useCustomerQuery();
  const isComplete = useIsListComplete(query);
  const waitForMatches = useWaitForMatches({
    isComplete,
    hasBest: table.rows.length > 0 && table.isInGivenOrder,
  });
  const columns = useCustomerColumns(table.rows);
  const chosen = useChosenFilters();
  const selection = useSelectionColumn(table.rows, ({customer}) => customer);
  // Another device may delete a customer who is selected here.
  const customerIds = selection.selectedIds.filter(id => standings.has(id));

  const sum = (amountOf: (row: Standing) => number): number =>
    sumOf(table.rows.map(row => ({amount: Math.max(0, amountOf(row))})));
  const totals = [
    {label: t('customers.totalOwed'), amount: sum(row => row.balance)},
    {label: t('customers.overdue'), amount: sum(row => row.overdue)},
    {label: t('terms.balanceStatus.credit'), amount: sum(row => -row.balance)},
  ];

  return (
    <div className="contents" {...waitForMatches}>
      <RecordTable
        label={t('common.tabs.customers')}
        table={table}
        columns={[selection.column, ...columns]}
        keyOf={({customer}) => customer.id}
        search={{label: t('customers.search'), shortcut: '/'}}
        ownFilters={{controls: <CustomerFilters />, chosen}}
        countText={t('customers.count', {count: table.rows.length})}
        totals={totals.filter(({amount}) => amount > 0)}
        isIncomplete={!isComplete}
        empty={<NoCustomerMatches />}
        noMatch={<NoCustomerMatches />}
        footer={
          customerIds.length > 0 && (
            <SelectionBar customerIds={customerIds} onClear={selection.clear} />
          )
        }
      />
    </div>
  );
}

function NoCustomerMatches(): ReactNode {
  const {t} = useTranslation();
  const [, update] = useQueryParams();
  return (
    <EmptyState
      icon={SearchX}
      title={t('customers.noMatch.title')}
      message={t('customers.noMatch.message')}>
      <Button
        onClick={() => update({...addressOfFilters(DEFAULT_QUERY), q: null})}>
        {t('common.clearFilters')}
      </Button>
    </EmptyState>
  );
}
