import type {Standing} from '../ledger/standing';
import type {Day} from '../records/fields';
import {compareText} from '../values/order';
import {nextVisit, soonestFirst} from '../visits/openVisits';

export const CUSTOMER_SORTS = [
  'name',
  'balance',
  'nextAppointment',
  'lastActivity',
] as const;
export type CustomerSort = (typeof CUSTOMER_SORTS)[number];

/** Whichever way it runs, customers with no coming appointment stay last. */
function byNextAppointment(
  byName: Standing[],
  today: Day,
  direction: number,
): Standing[] {
  return byName
    .flatMap(standing => {
      const visit = nextVisit(standing, today);
      return visit ? {standing, visit} : [];
    })
    .sort((a, b) => direction * soonestFirst(a.visit, b.visit))
    .map(({standing}) => standing)
    .concat(byName.filter(standing => !nextVisit(standing, today)));
}

/**
 * Sorts in place: the largest balance, the soonest appointment or the latest
 * activity first. Ties keep their name order.
 */
export function sortStandings(
  byName: Standing[],
  today: Day,
  {sort, reversed}: {sort: CustomerSort; reversed: boolean},
): Standing[] {
  const direction = reversed ? -1 : 1;
  switch (sort) {
    case 'name':
      return reversed ? byName.reverse() : byName;
    case 'balance':
      return byName.sort((a, b) => direction * (b.balance - a.balance));
    case 'nextAppointment':
      return byNextAppointment(byName, today, direction);
    case 'lastActivity':
      return byName.sort(
        (a, b) => direction * compareText(b.lastActivityAt, a.lastActivityAt),
      );
  }
}
