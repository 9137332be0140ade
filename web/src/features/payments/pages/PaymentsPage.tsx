import {listPayments} from '@ustapad/core/domain/ledger/entries';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {ListChecks, Plus, Wallet} from 'lucide-react';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';

import {usePeriodParams} from '@/hooks/usePeriodParams';
import {addEntryForAnyone} from '@/store/dialog.store';
import {RecordTable} from '@components/table/RecordTable';
import {TableCard} from '@components/table/TableCard';
import {Button, buttonClass} from '@components/ui/Button';
import {EmptyState} from '@components/ui/EmptyState';
import {Page} from '@components/ui/Page';
import {SummaryCard, Tile} from '@components/ui/SummaryCard';
import {usePaymentTable} from '../hooks/usePaymentTable';

export function PaymentsPage(): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const book = useBook(state => state);
  const dates = usePeriodParams('thisMonth');
  const {rows} = useMemo(
    () => listPayments(book, dates.period),
    [book, dates.period],
  );
  const {tableProps, received, notMoney} = usePaymentTable(rows, 'everyone');
  const add = (): void => addEntryForAnyone('payment', t('payments.add'));

  const empty = (
    <EmptyState
      icon={Wallet}
      title={t('web.payments.none')}
      message={t('web.tryAnotherPeriod')}>
      <Button icon={Plus} onClick={add}>
        {t('payments.add')}
      </Button>
    </EmptyState>
  );
  return (
    <Page
      title={t('customers.tabs.payments')}
      actions={
        <>
          <Link to="/payments/who-paid" className={buttonClass()}>
            <ListChecks size={16} />
            {t('payments.whoPaid.title')}
          </Link>
          <Button variant="primary" icon={Plus} onClick={add}>
            {t('payments.add')}
          </Button>
        </>
      }>
      <SummaryCard>
        <Tile
          label={t('web.payments.received')}
          value={format.money(received)}
          tone="paid"
        />
        {notMoney > 0 && (
          <Tile
            label={t('web.payments.notMoney')}
            value={format.money(notMoney)}
          />
        )}
        <Tile
          label={t('web.entryCount')}
          value={format.count(tableProps.table.rows.length)}
        />
      </SummaryCard>
      <TableCard>
        <RecordTable
          {...tableProps}
          search={{label: t('web.payments.search')}}
          dates={dates}
          empty={empty}
        />
      </TableCard>
    </Page>
  );
}
