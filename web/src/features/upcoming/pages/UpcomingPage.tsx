import {agenda} from '@ustapad/core/domain/calendar/calendar';
import {isDay} from '@ustapad/core/domain/records/fields';
import {sumOf} from '@ustapad/core/domain/values/money';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {CalendarDays, Plus} from 'lucide-react';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';

import {oneOf, useQueryParams} from '@/hooks/useQueryParams';
import {openDialog} from '@/store/dialog.store';
import {Chip} from '@components/filters/Chip';
import {RecordTable} from '@components/table/RecordTable';
import {TableCard} from '@components/table/TableCard';
import {Button} from '@components/ui/Button';
import {EmptyState} from '@components/ui/EmptyState';
import {Page} from '@components/ui/Page';
import {SummaryCard, Tile} from '@components/ui/SummaryCard';
import {DayListCard} from '../components/DayListCard';
import {MonthCard} from '../components/MonthCard';
import {useAgendaColumns} from '../hooks/useAgendaColumns';
import {useAgendaTable} from '../hooks/useAgendaTable';

const SPANS = ['7', '30', '90', '365'] as const;

export function UpcomingPage(): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const book = useBook(state => state);
  const columns = useAgendaColumns();
  const [params, update] = useQueryParams();
  const days = oneOf(SPANS, params.get('days')) ?? '30';
  const askedDay = params.get('day') ?? '';
  const listedDay = isDay(askedDay) ? askedDay : book.today;
  const items = useMemo(
    () => agenda(book, book.today, Number(days)).flatMap(day => day.items),
    [book, days],
  );
  const table = useAgendaTable(items);
  const dues = table.rows.filter(item => item.kind !== 'appointment');

  const setAppointment = (): void =>
    openDialog({
      type: 'chooseCustomer',
      title: t('calendar.setAppointment'),
      onChosen: customerId => openDialog({type: 'appointment', customerId}),
    });

  const spans = (
    <div className="flex w-full flex-wrap items-center gap-2">
      {SPANS.map(span => (
        <Chip
          key={span}
          isOn={span === days}
          onClick={() => update({days: span})}>
          {t('web.upcoming.next', {days: span})}
        </Chip>
      ))}
      {book.totals.overdue > 0 && (
        <Link
          to="/customers?overdue=1&sort=balance"
          className="link p-1 text-overdue md:ml-auto">
          {t('web.upcoming.alreadyOverdue', {
            amount: format.money(book.totals.overdue),
          })}
        </Link>
      )}
    </div>
  );
  const empty = (
    <EmptyState
      icon={CalendarDays}
      title={t('web.upcoming.none')}
      message={t('web.upcoming.noneHint')}>
      <Button icon={Plus} onClick={setAppointment}>
        {t('calendar.setAppointment')}
      </Button>
    </EmptyState>
  );
  return (
    <Page
      title={t('web.upcoming.title')}
      actions={
        <Button variant="primary" icon={Plus} onClick={setAppointment}>
          {t('calendar.setAppointment')}
        </Button>
      }>
      <div className="grid grid-cols-1 items-start gap-4 print:hidden lg:grid-cols-[minmax(0,1fr)_20.5rem]">
        <DayListCard day={listedDay} />
        <MonthCard
          selected={listedDay}
          onSelect={day => update({day}, {replace: true})}
        />
      </div>
      <SummaryCard>
        <Tile
          label={t('web.upcoming.fallingDue')}
          value={format.money(sumOf(dues))}
          tone="owed"
        />
        <Tile
          label={t('web.upcoming.appointments')}
          value={format.count(table.rows.length - dues.length)}
        />
      </SummaryCard>
      <TableCard>
        <RecordTable
          label={t('web.upcoming.title')}
          columns={columns}
          table={table}
          search={{label: t('web.upcoming.search')}}
          ownFilters={{
            controls: spans,
            chosen: [t('web.upcoming.next', {days})],
          }}
          totals={[{label: t('web.upcoming.fallingDue'), amount: sumOf(dues)}]}
          keyOf={({id}) => id}
          empty={empty}
        />
      </TableCard>
    </Page>
  );
}
