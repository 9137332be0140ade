import type {Day, Instant} from '../records/fields';
import type {Customer} from '../records/records';
import {dayOf} from '../values/days';

/** An appointment counts as the customer's next one until its day is over. */
export function comingAppointment(
  {nextAppointmentAt: at}: Customer,
  today: Day,
): Instant | null {
  return at !== null && dayOf(at) >= today ? at : null;
}
