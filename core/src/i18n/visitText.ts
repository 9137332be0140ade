import type {Ledger} from '../domain/ledger/ledger';
import type {Day} from '../domain/records/fields';
import type {RegularJob} from '../domain/records/records';
import {instantAt} from '../domain/values/days';
import type {Visit} from '../domain/visits/openVisits';
import {nearDayName} from './dayText';
import type {Formatter} from './format';
import type {Translate} from './i18n';

export function describeRhythm(
  {every, unit}: Pick<RegularJob, 'every' | 'unit'>,
  t: Translate,
): string {
  if (every === 1)
    return t(unit === 'weeks' ? 'visits.every.week' : 'visits.every.month');
  if (every === 12 && unit === 'months') return t('visits.every.year');
  return t(`visits.every.${unit}`, {every});
}

/** Adds the visit's time, if it has one, to the name of its day. */
export function withVisitTime(
  dayName: string,
  {day, time}: Visit,
  format: Formatter,
): string {
  return time ? `${dayName}, ${format.time(instantAt(day, time))}` : dayName;
}

/** Such as "Tomorrow, 9:00 AM". */
export function describeWhen(
  visit: Visit,
  today: Day,
  t: Translate,
  format: Formatter,
): string {
  return withVisitTime(
    nearDayName(visit.day, today, t) ?? format.day(visit.day),
    visit,
    format,
  );
}

/** Such as "Tomorrow · Every 4 weeks · £15.00". */
export function describeRegularJob(
  job: RegularJob,
  {visits}: Ledger,
  today: Day,
  t: Translate,
  format: Formatter,
): string {
  const visit = visits.find(({regularJobId}) => regularJobId === job.id);
  return [
    visit
      ? describeWhen(visit, today, t, format)
      : t('visits.regular.statuses.paused'),
    describeRhythm(job, t),
    format.money(job.price),
  ].join(' · ');
}
