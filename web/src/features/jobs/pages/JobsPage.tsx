import {listJobs} from '@ustapad/core/domain/ledger/entries';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {Plus, Wrench} from 'lucide-react';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {usePeriodParams} from '@/hooks/usePeriodParams';
import {useQueryParams} from '@/hooks/useQueryParams';
import {addEntryForAnyone} from '@/store/dialog.store';
import {RecordTable} from '@components/table/RecordTable';
import {TableCard} from '@components/table/TableCard';
import {Button} from '@components/ui/Button';
import {EmptyState} from '@components/ui/EmptyState';
import {Page} from '@components/ui/Page';
import {SummaryCard, Tile} from '@components/ui/SummaryCard';
import {useJobTable} from '../hooks/useJobTable';

export function JobsPage(): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const book = useBook(state => state);
  const [params, update] = useQueryParams();
  const dates = usePeriodParams('thisMonth');
  const inPeriod = useMemo(
    () => listJobs(book, dates.period),
    [book, dates.period],
  );
  // An import dates hundreds of opening balances on one day, so they are listed only on request.
  const showsOpenings = params.get('type') === 'opening';
  const rows = useMemo(
    () =>
      inPeriod.rows.filter(
        ({record}) => (record.kind === 'opening') === showsOpenings,
      ),
    [inPeriod, showsOpenings],
  );
  const {tableProps, sums} = useJobTable(rows, 'everyone');
  const {billed, refunded} = sums;
  const {openingDebt} = showsOpenings ? sums : inPeriod.totals;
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
        {inPeriod.totals.openingDebt > 0 && (
          <Tile
            label={t('web.jobs.opening')}
            value={format.money(openingDebt)}
            filter={{
              isOn: showsOpenings,
              toggle: () => update({type: showsOpenings ? null : 'opening'}),
            }}
          />
        )}
        {refunded > 0 && (
          <Tile label={t('reports.refunded')} value={format.money(refunded)} />
        )}
        <Tile
          label={t('web.entryCount')}
          value={format.count(tableProps.table.rows.length)}
        />
      </SummaryCard>
      <TableCard>
        <RecordTable
          {...tableProps}
          search={{label: t('web.jobs.search')}}
          dates={dates}
          empty={empty}
        />
      </TableCard>
    </Page>
  );
}
