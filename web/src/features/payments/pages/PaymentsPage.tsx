import {listPayments} from '@ustapad/core/domain/ledger/entries';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {ListChecks, Plus, Wallet} from 'lucide-react';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';

import {usePeriodParams} from '@/hooks/usePeriodParams';
import {addEntryForAnyone} from '@/store/dialog.store';
import {PeriodFilter} from '@components/filters/PeriodFilter';
import {EntryTable} from '@components/table/EntryTable';
import {TableCard, Toolbar} from '@components/table/TableCard';
import {Button, buttonClass} from '@components/ui/Button';
import {EmptyState} from '@components/ui/EmptyState';
import {Page} from '@components/ui/Page';
import {SummaryCard, Tile} from '@components/ui/SummaryCard';
import {usePaymentColumns} from '../hooks/usePaymentColumns';

export function PaymentsPage(): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const book = useBook(state => state);
  const columns = usePaymentColumns({isBesideCustomer: true});
  const {choice, period, choose} = usePeriodParams('thisMonth');
  const {rows, totals} = useMemo(
    () => listPayments(book, period),
    [book, period],
  );
  const notMoney = totals.writtenOff + totals.openingCredit;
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
          value={format.money(totals.received)}
          tone="paid"
        />
        {notMoney > 0 && (
          <Tile
            label={t('web.payments.notMoney')}
            value={format.money(notMoney)}
          />
        )}
        <Tile label={t('web.entryCount')} value={format.count(rows.length)} />
      </SummaryCard>
      <TableCard>
        <Toolbar>
          <PeriodFilter choice={choice} onChoose={choose} />
        </Toolbar>
        <EntryTable
          label={t('customers.tabs.payments')}
          rows={rows}
          columns={columns}
          empty={empty}
        />
      </TableCard>
    </Page>
  );
}
