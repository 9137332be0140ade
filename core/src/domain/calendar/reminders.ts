import type {Book} from '../ledger/book';
import type {Day, Id, Instant, Money} from '../records/fields';
import {addMonths, dayOf, instantAt} from '../values/days';
import {compareText} from '../values/order';
import type {Period} from '../values/periods';
import {appointmentsIn, duesIn} from './calendar';

/** Android lets an app keep no more notifications than this waiting. */
export const MAX_REMINDERS = 50;
const DUE_TIME = '09:00';
const MINUTE_MS = 60_000;
const NEAR_MONTHS = 2;
const FAR_MONTHS = 120;

export type ReminderTarget = {customerId: Id} | {day: Day};

interface Planned {
  /** The same each time it is planned, so that it replaces the earlier one. */
  id: string;
  /** Milliseconds since 1970, always after `now`. */
  fireAt: number;
  target: ReminderTarget;
}

export interface AppointmentReminder extends Planned {
  kind: 'appointment';
  customerName: string;
  appointmentAt: Instant;
}

export interface DueReminder extends Planned {
  kind: 'due';
  day: Day;
  customerNames: string[];
  amount: Money;
}

export type Reminder = AppointmentReminder | DueReminder;

function appointmentReminders(book: Book, period: Period): Reminder[] {
  const lead = book.settings.reminderLeadMinutes * MINUTE_MS;
  return appointmentsIn(book, period).flatMap(
    ({id, customer, visit: {day, time}}) => {
      if (time === null) return [];
      const at = instantAt(day, time);
      return {
        kind: 'appointment',
        id: `appointment-${id}`,
        fireAt: Date.parse(at) - lead,
        target: {customerId: customer.id},
        customerName: customer.name,
        appointmentAt: at,
      };
    },
  );
}

function dueReminders(book: Book, period: Period): Reminder[] {
  const byDay: Record<Day, {names: Map<Id, string>; amount: Money}> = {};
  for (const {day, customer, amount} of duesIn(book, period)) {
    const due = (byDay[day] ??= {names: new Map(), amount: 0});
    due.names.set(customer.id, customer.name);
    due.amount += amount;
  }
  return Object.entries(byDay).map(([day, {names, amount}]) => {
    const [customerId] = names.keys();
    return {
      kind: 'due',
      id: `due-${day}`,
      fireAt: Date.parse(instantAt(day, DUE_TIME)),
      target: customerId && names.size === 1 ? {customerId} : {day},
      day,
      customerNames: [...names.values()],
      amount,
    };
  });
}

function firingWithin(months: number, book: Book, now: number): Reminder[] {
  const from = dayOf(now);
  const to = addMonths(from, months);
  const last = Date.parse(instantAt(to, DUE_TIME));
  const lastAppointment = last + book.settings.reminderLeadMinutes * MINUTE_MS;
  return [
    ...appointmentReminders(book, {from, to: dayOf(lastAppointment)}),
    ...dueReminders(book, {from, to}),
  ].filter(({fireAt}) => fireAt > now && fireAt <= last);
}

/** The soonest reminders: one for each appointment, and one for each due day. */
export function planReminders(book: Book, now: number): Reminder[] {
  // If the coming weeks already fill the list, later dates need not be searched.
  const near = firingWithin(NEAR_MONTHS, book, now);
  const reminders =
    near.length >= MAX_REMINDERS ? near : firingWithin(FAR_MONTHS, book, now);
  return reminders
    .sort((a, b) => a.fireAt - b.fireAt || compareText(a.id, b.id))
    .slice(0, MAX_REMINDERS);
}
