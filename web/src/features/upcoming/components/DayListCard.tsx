import {DEFAULT_QUERY} from '@ustapad/core/domain/customers/customerList';
import type {Day} from '@ustapad/core/domain/records/fields';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {useDayList} from '@ustapad/core/hooks/visits/useDayList';
import {
  ArrowUpDown,
  CalendarCheck,
  CloudRain,
  MessageSquare,
} from 'lucide-react';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {openDialog} from '@/store/dialog.store';
import {Button} from '@components/ui/Button';
import {EmptyState} from '@components/ui/EmptyState';
import {SectionCard} from '@components/ui/SectionCard';
import {DayHead} from './DayHead';
import {FinishVisitDialog} from './FinishVisitDialog';
import {MoveDialog} from './MoveDialog';
import {StopItem} from './StopItem';
import {StopOrderDialog} from './StopOrderDialog';

type OpenDialog =
  | {type: 'finish' | 'move'; stopKey: string}
  | {type: 'moveRest' | 'order'; stopKey?: never};

export function DayListCard({day}: {day: Day}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const list = useDayList(day, forVisit =>
    openDialog({type: 'job', customerId: forVisit.visit.customerId, forVisit}),
  );
  const {stops, openStops, customerIds} = list;
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const chosen = openStops.find(({key}) => key === dialog?.stopKey);
  const close = (): void => setDialog(null);

  if (stops.length === 0)
    return (
      <SectionCard title={format.longDay(day)}>
        <EmptyState
          icon={CalendarCheck}
          title={t('dayList.empty.title')}
          message={t('dayList.empty.message')}
        />
      </SectionCard>
    );
  return (
    <SectionCard
      title={format.longDay(day)}
      action={<DayHead totals={list.totals} />}>
      <div className="flex flex-wrap gap-2">
        <Button
          isSmall
          icon={MessageSquare}
          onClick={() =>
            openDialog({
              type: 'remind',
              query: DEFAULT_QUERY,
              customerIds,
              isAboutVisits: true,
            })
          }>
          {t('dayList.messageEveryone')}
        </Button>
        <Button
          isSmall
          icon={CloudRain}
          disabled={openStops.length === 0}
          onClick={() => setDialog({type: 'moveRest'})}>
          {t('dayList.move.rest')}
        </Button>
        <Button
          isSmall
          icon={ArrowUpDown}
          disabled={customerIds.length < 2}
          onClick={() => setDialog({type: 'order'})}>
          {t('dayList.order.title')}
        </Button>
      </div>
      <ol aria-label={t('dayList.title')}>
        {stops.map(stop => (
          <StopItem
            key={stop.key}
            row={list.rowOf(stop)}
            onOpen={type => setDialog({type, stopKey: stop.key})}
          />
        ))}
      </ol>
      {chosen && dialog?.type === 'finish' && (
        <FinishVisitDialog stop={chosen} day={day} onClose={close} />
      )}
      {chosen && dialog?.type === 'move' && (
        <MoveDialog
          title={t('dayList.move.one')}
          subtitle={chosen.ledger.customer.name}
          from={day}
          moveTo={to => list.move([chosen], to)}
          onClose={close}
        />
      )}
      {dialog?.type === 'moveRest' && (
        <MoveDialog
          title={t('dayList.move.rest')}
          subtitle={t('dayList.visits', {count: openStops.length})}
          from={day}
          moveTo={to => list.move(openStops, to)}
          onClose={close}
        />
      )}
      {dialog?.type === 'order' && (
        <StopOrderDialog stops={stops} onClose={close} />
      )}
    </SectionCard>
  );
}
