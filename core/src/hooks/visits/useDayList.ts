import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {moveVisits} from '../../data/actions/visits/arrangeVisits';
import {
  closeVisit,
  finishVisit,
  reopenVisit,
} from '../../data/actions/visits/closeVisit';
import {lastMethodOf} from '../../domain/ledger/habits';
import type {Day, Id} from '../../domain/records/fields';
import {
  dayList,
  dayTotals,
  type DayTotals,
  type ListedVisit,
  type Stop,
  type VisitOutcome,
} from '../../domain/visits/dayList';
import {describeStop, type StopText} from '../../i18n/stopText';
import {useBook} from '../useBook';
import {useFormat} from '../useFormat';
import {useAccount} from '../useSession';

export interface StopAction {
  outcome: VisitOutcome;
  label: string;
  run(): Promise<void>;
}

export interface StopRow extends Stop {
  text: StopText;
  /** The ways to close the visit in one tap. */
  actions: StopAction[];
  reopen(): Promise<void>;
  /** To say after `reopen`, if that leaves a job behind. */
  reopenedText?: string;
}

export interface Move {
  run(): Promise<void>;
  undo(): Promise<void>;
  doneText: string;
}

export interface DayList {
  stops: Stop[];
  /** Those that are neither done nor skipped. */
  openStops: Stop[];
  totals: DayTotals;
  /** Each customer once, in the list's order. */
  customerIds: Id[];
  rowOf(stop: Stop): StopRow;
  move(stops: readonly Stop[], to: Day): Move;
}

function hasTypedJob({visit, closed}: Stop): boolean {
  return (
    visit.regularJobId === null &&
    closed !== null &&
    closed.outcome !== 'skipped'
  );
}

/** A one-off visit has no price, so its Done calls `openJobForm`. */
export function useDayList(
  day: Day,
  openJobForm: (listed: ListedVisit) => void,
): DayList {
  const {t} = useTranslation();
  const {db} = useAccount();
  const format = useFormat();
  const book = useBook(state => state);
  const stops = useMemo(() => dayList(book, day), [book, day]);

  function actionsOf({visit, ledger}: Stop): StopAction[] {
    const action = (
      outcome: VisitOutcome,
      run: StopAction['run'],
    ): StopAction => ({outcome, label: t(`dayList.action.${outcome}`), run});
    const skip = action('skipped', () => closeVisit(db, visit, day));
    if (visit.regularJobId === null)
      return [
        action('done', async () => openJobForm({visit, listedOn: day})),
        skip,
      ];
    return [
      action('done', () => finishVisit(db, visit, day)),
      action('paid', () =>
        finishVisit(db, visit, day, {method: lastMethodOf(ledger)}),
      ),
      skip,
    ];
  }

  function move(moved: readonly Stop[], to: Day): Move {
    const visits = moved.map(({visit}) => visit);
    return {
      run: () =>
        moveVisits(
          db,
          visits.map(visit => ({...visit, day: to})),
        ),
      undo: () => moveVisits(db, visits),
      doneText: t('dayList.move.moved', {
        count: visits.length,
        day: format.day(to),
      }),
    };
  }

  return {
    stops,
    openStops: stops.filter(stop => !stop.closed),
    totals: dayTotals(stops),
    customerIds: [...new Set(stops.map(({visit}) => visit.customerId))],
    rowOf: stop => ({
      ...stop,
      text: describeStop(stop, t, format),
      actions: actionsOf(stop),
      reopen: () => reopenVisit(db, stop.visit),
      reopenedText: hasTypedJob(stop) ? t('dayList.jobStays') : undefined,
    }),
    move,
  };
}
