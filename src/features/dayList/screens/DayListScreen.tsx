import type {Day} from '@ustapad/core/domain/records/fields';
import type {Stop} from '@ustapad/core/domain/visits/dayList';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {useDayList} from '@ustapad/core/hooks/visits/useDayList';
import {nearDayName} from '@ustapad/core/i18n/dayText';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {DaySheet} from '@components/form';
import {EmptyState, List, Screen} from '@components/ui';
import type {AppScreenProps} from '@navigation/routes';
import {DayHead} from '../components/DayHead';
import {DayMenu} from '../components/DayMenu';
import {FinishVisitSheet} from '../components/FinishVisitSheet';
import {StopCard} from '../components/StopCard';
import {StopMenu} from '../components/StopMenu';

type Sheet =
  | {type: 'menu' | 'finish' | 'move'; stopKey: string}
  | {type: 'moveRest'; stopKey?: never};

export function DayListScreen({
  navigation,
  route: {params},
}: AppScreenProps<'DayList'>): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {run} = useAction();
  const today = useBook(book => book.today);
  const day = params.day ?? today;
  const list = useDayList(day, forVisit =>
    navigation.navigate('JobEdit', {
      customerId: forVisit.visit.customerId,
      forVisit,
    }),
  );
  const [sheet, setSheet] = useState<Sheet | null>(null);
  const stop = list.openStops.find(({key}) => key === sheet?.stopKey);
  const closeSheet = (): void => setSheet(null);

  function move(stops: readonly Stop[], to: Day): void {
    const moving = list.move(stops, to);
    void run(moving.run, {done: moving.doneText, undo: moving.undo});
  }

  return (
    <Screen
      scroll={false}
      title={nearDayName(day, today, t) ?? t('dayList.title')}
      subtitle={format.longDay(day)}
      actions={
        list.stops.length > 0 && (
          <DayMenu
            day={day}
            list={list}
            onMoveRest={() => setSheet({type: 'moveRest'})}
          />
        )
      }>
      <List
        data={list.stops}
        keyExtractor={({key}) => key}
        renderItem={({item}) => (
          <StopCard
            row={list.rowOf(item)}
            onMore={() => setSheet({type: 'menu', stopKey: item.key})}
          />
        )}
        header={list.stops.length > 0 && <DayHead totals={list.totals} />}
        empty={
          <EmptyState
            icon="calendar-check-outline"
            title={t('dayList.empty.title')}
            message={t('dayList.empty.message')}
          />
        }
      />
      {stop && sheet?.type === 'menu' && (
        <StopMenu
          stop={stop}
          onChoose={type => setSheet({type, stopKey: stop.key})}
          onClose={closeSheet}
        />
      )}
      {stop && sheet?.type === 'finish' && (
        <FinishVisitSheet stop={stop} day={day} onClose={closeSheet} />
      )}
      {stop && sheet?.type === 'move' && (
        <DaySheet
          title={t('dayList.move.one')}
          value={day < today ? null : day}
          minDay={today}
          onChange={to => move([stop], to)}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'moveRest' && (
        <DaySheet
          title={t('dayList.move.rest')}
          value={day < today ? null : day}
          minDay={today}
          onChange={to => move(list.openStops, to)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
