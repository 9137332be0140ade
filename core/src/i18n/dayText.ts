import type {Day} from '../domain/records/fields';
import {daysBetween} from '../domain/values/days';
import type {Translate} from './i18n';

/** "Yesterday", "Today" or "Tomorrow", and null for any other day. */
export function nearDayName(day: Day, today: Day, t: Translate): string | null {
  const distance = daysBetween(today, day);
  if (distance === -1) return t('common.yesterday');
  if (distance === 0) return t('common.today');
  return distance === 1 ? t('common.tomorrow') : null;
}
