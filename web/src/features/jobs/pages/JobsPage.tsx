import {listJobs} from '@ustapad/core/domain/ledger/entries';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {Plus, Wrench} from 'lucide-react';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {usePeriodParams} from '@/hooks/usePeriodParams';
import {addEntryForAnyone} from '@/store/dialog.store';
import {PeriodFilter} from '@components/filters/PeriodFilter';
import {EntryTable} from '@components/table/EntryTable';
import {TableCard, Toolbar} from '@components/table/TableCard';
import {Button} from '@components/ui/Button';
import {EmptyState} from '@components/ui/EmptyState';
import {Page} from '@components/ui/Page';
import {SummaryCard, Tile} from '@components/ui/SummaryCard';
import {useJobColumns} from '../hooks/useJobColumns';

export function JobsPage(): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const book = useBook(state => state);
  const columns = useJobColumns();
  const {choice, period, choose} = usePeriodParams('thisMonth');
  const {rows, totals} = useMemo(() => listJobs(book, period), [book, period]);
  const {billed, openingDebt, refunded} = totals;
  const add = (): void => addEntryForAnyone('job', t('jobs.add'));

  const empty = (
    <EmptyState
      icon={Wrench}
      title={t('web.jobs.none')}
      message={t('web.tryAnotherPeriod')}>
      <Button icon={Plus} onClick={add}>
        {t('jobs.add')}
      </Button>
    </EmptyState>
  );
  return (
    <Page
      title={t('customers.tabs.jobs')}
      actions={
        <Button variant="primary" icon={Plus} onClick={add}>
          {t('jobs.add')}
        </Button>
      }>
      <SummaryCard>
        <Tile
          label={t('reports.billed')}
          value={format.money(billed)}
          tone="owed"
        />
        {openingDebt > 0 && (
          <Tile
            label={t('web.jobs.opening')}
            value={format.money(openingDebt)}
          />
        )}
        {refunded > 0 && (
          <Tile label={t('reports.refunded')} value={format.money(refunded)} />
        )}
        <Tile label={t('web.entryCount')} value={format.count(rows.length)} />
      </SummaryCard>
      <TableCard>
        <Toolbar>
          <PeriodFilter choice={choice} onChoose={choose} />
        </Toolbar>
        <EntryTable
          label={t('customers.tabs.jobs')}
          rows={rows}
          columns={columns}
          empty={empty}
        />
      </TableCard>
    </Page>
  );
}
