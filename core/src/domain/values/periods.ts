import type {Day, Instant} from '../records/fields';
import {addDays, addMonths, instantAt} from './days';

/** Both ends are included. */
export interface Period {
  from: Day;
  to: Day;
}

export const PERIOD_PRESETS = ['thisMonth', 'lastMonth', 'thisYear'] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

/** A null period means all time. */
export function isWithin(day: Day, period: Period | null): boolean {
  return period === null || (day >= period.from && day <= period.to);
}

export function monthOf(day: Day): Period {
  const from = `${day.slice(0, 7)}-01`;
  return {from, to: addDays(addMonths(from, 1), -1)};
}

function yearOf(day: Day): Period {
  const year = day.slice(0, 4);
  return {from: `${year}-01-01`, to: `${year}-12-31`};
}

export function presetPeriod(preset: PeriodPreset, today: Day): Period {
  switch (preset) {
    case 'thisMonth':
      return monthOf(today);
    case 'lastMonth':
      return monthOf(addMonths(today, -1));
    case 'thisYear':
      return yearOf(today);
  }
}

/** The local midnights around a period. `end` is the first moment after it. */
export function boundsOf(period: Period): {start: Instant; end: Instant} {
  return {
    start: instantAt(period.from, '00:00'),
    end: instantAt(addDays(period.to, 1), '00:00'),
  };
}
