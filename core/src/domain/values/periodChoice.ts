import type {Day} from '../records/fields';
import {presetPeriod, type Period, type PeriodPreset} from './periods';

/** A preset is kept by its name, so that it moves on with the date. */
export type PeriodChoice = 'all' | PeriodPreset | Period;

/** Null stands for all time. */
export function periodOf(
  choice: PeriodChoice,
  today: Day,
  firstWeekday: number,
): Period | null {
  if (choice === 'all') return null;
  return typeof choice === 'string'
    ? presetPeriod(choice, today, firstWeekday)
    : choice;
}
