import type {Instant} from '../records/fields';
import type {Customer} from '../records/records';
import {dayOf} from '../values/days';

const NUMBERS = 10_000_000;

/**
 * A coming visit keeps its number when it is moved. A new booking takes one from
 * the clock, so that two offline phones' bookings are never taken for one visit.
 */
export function appointmentNoAfter(
  before: Customer,
  at: Instant | null,
  now: Instant,
): number | null {
  const previous = before.nextAppointmentAt;
  if (at === previous) return before.appointmentNo;
  if (at === null) return null;
  const isMoved = previous !== null && dayOf(previous) >= dayOf(now);
  return isMoved ? before.appointmentNo : (Date.parse(now) % NUMBERS) + 1;
}
