import type {Day} from '../domain/records/fields';
import {instantAt} from '../domain/values/days';
import type {DayTotals, Stop} from '../domain/visits/dayList';
import type {Visit} from '../domain/visits/openVisits';
import {VISIT_TONES, type StatusTone} from '../theme/tones';
import {nearDayName} from './dayText';
import type {Formatter} from './format';
import type {Translate} from './i18n';

interface Status {
  label: string;
  tone: StatusTone;
}

export interface StopText {
  name: string;
  /** The first line of the address. */
  street: string | null;
  /** Such as "9:00 AM · Windows". */
  work: string;
  balance: Status | null;
  missed: string | null;
  outcome: Status | null;
  nextVisit: string | null;
}

export function timeOfVisit(
  {day, time}: Visit,
  format: Formatter,
): string | null {
  return time && format.time(instantAt(day, time));
}

/** Such as "Today: 15 visits, 2 missed". */
export function describeDay(
  {visits, missed, done}: DayTotals,
  day: Day,
  today: Day,
  t: Translate,
  format: Formatter,
): string {
  const counts = [
    t('dayList.visits', {count: visits}),
    missed > 0 && t('dayList.missedCount', {missed}),
    done > 0 && t('dayList.doneCount', {done}),
  ];
  return t('dayList.line', {
    day: nearDayName(day, today, t) ?? format.day(day),
    counts: counts.filter(Boolean).join(', '),
  });
}

export function describeStop(
  stop: Stop,
  t: Translate,
  format: Formatter,
): StopText {
  const {ledger, visit, isMissed, closed} = stop;
  const time = timeOfVisit(visit, format);
  return {
    name: ledger.customer.name,
    street: ledger.customer.address?.split('\n')[0] || null,
    work: [time, visit.work || t('dayList.oneOff')].filter(Boolean).join(' · '),
    balance: balanceOf(stop, t, format),
    missed: isMissed ? t('dayList.missed', {day: format.day(visit.day)}) : null,
    outcome: outcomeOf(stop, t),
    nextVisit:
      closed && visit.regularJobId !== null
        ? t('dayList.next', {day: format.day(closed.record.nextDay)})
        : null,
  };
}

function balanceOf(
  {ledger: {balance, overdue}}: Stop,
  t: Translate,
  format: Formatter,
): Status | null {
  if (balance === 0) return null;
  const amount = format.money(Math.abs(balance));
  return balance < 0
    ? {label: t('dayList.inCredit', {amount}), tone: 'paid'}
    : {
        label: t('dayList.owes', {amount}),
        tone: overdue > 0 ? 'overdue' : 'owed',
      };
}

/** A payment names its method, since "Done and paid" chooses it without asking. */
function outcomeOf({closed}: Stop, t: Translate): Status | null {
  if (!closed) return null;
  const {outcome, payments} = closed;
  const label = t(`dayList.outcome.${outcome}`);
  const payment = outcome === 'paid' && payments[0];
  return {
    label: payment
      ? `${label} · ${t(`terms.method.${payment.method}`)}`
      : label,
    tone: VISIT_TONES[outcome],
  };
}
