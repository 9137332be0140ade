import type {Day} from '../records/fields';
import type {RegularJob} from '../records/records';
import {addDays, addMonths, monthsBetween} from '../values/days';

type Rhythm = Pick<RegularJob, 'every' | 'unit' | 'firstDay'>;

/** Months are counted from the first day, so a job on the 31st returns there after a short month. */
function stepFrom(day: Day, {every, unit, firstDay}: Rhythm): Day {
  if (unit === 'weeks') return addDays(day, 7 * every);
  return addMonths(firstDay, monthsBetween(firstDay, day) + every);
}

/** The next day in the job's rhythm: counted from the planned day, and later than `notBy`. */
export function plannedDayAfter(rhythm: Rhythm, planned: Day, notBy: Day): Day {
  let day = stepFrom(planned, rhythm);
  while (day <= notBy) day = stepFrom(day, rhythm);
  return day;
}
