import type {Book} from '../ledger/book';
import type {Ledger} from '../ledger/ledger';
import {fieldStamp, latest, stampsOf} from '../merge/stamps';
import type {Day, Id, Instant, Money} from '../records/fields';
import {addMonths, dayOf, instantAt} from '../values/days';
import {compareText} from '../values/order';
import {isWithin, type Period} from '../values/periods';
import type {Visit} from '../visits/openVisits';
import {duesIn} from './calendar';

/** Android lets an app keep no more notifications than this waiting. */
export const MAX_REMINDERS = 50;
const MORNING_TIME = '07:30';
const DUE_TIME = '09:00';
const MINUTE_MS = 60_000;
/** Android shows an inexact alarm within an hour, or later when it is saving battery. */
const MOST_DELAY_MS = 180 * MINUTE_MS;
const NEAR_MONTHS = 2;
const FAR_MONTHS = 120;

/** What a tap opens: a customer, a day of the calendar, or a day's list of visits. */
export type ReminderTarget = {customerId: Id} | {day: Day} | {visitsOn: Day};

interface Planned {
  /** The same each time it is planned, so that it replaces the earlier one. */
  id: string;
  /** Milliseconds since 1970. */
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

/** One for all of a day's visits that have no time. */
export interface MorningReminder extends Planned {
  kind: 'morning';
  customerNames: string[];
}

export type Reminder = AppointmentReminder | MorningReminder | DueReminder;

function bookedAt({customer, regularJobs}: Ledger, visit: Visit): Instant {
  const job = regularJobs.find(({id}) => id === visit.regularJobId);
  if (!job) return fieldStamp(stampsOf(customer), 'nextAppointmentAt');
  return latest(
    ['plannedDay', 'time'].map(field => fieldStamp(stampsOf(job), field)),
  );
}

/** A visit that was booked inside the lead time is reminded of halfway to it. */
function fireTimeFor(
  at: Instant,
  booked: Instant,
  leadMinutes: number,
): number {
  const [visitTime, bookingTime] = [Date.parse(at), Date.parse(booked)];
  const usual = visitTime - leadMinutes * MINUTE_MS;
  return bookingTime < usual || bookingTime >= visitTime
    ? usual
    : Math.round((bookingTime + visitTime) / 2);
}

function visitReminders(book: Book, period: Period): Reminder[] {
  const timed: Reminder[] = [];
  const namesByDay: Record<Day, string[]> = {};
  for (const ledger of book.ledgers.values()) {
    const {id: customerId, name} = ledger.customer;
    for (const visit of ledger.visits) {
      if (!isWithin(visit.day, period)) continue;
      if (visit.time === null) {
        (namesByDay[visit.day] ??= []).push(name);
        continue;
      }
      const at = instantAt(visit.day, visit.time);
      timed.push({
        kind: 'appointment',
        id: `appointment-${visit.regularJobId ?? customerId}`,
        fireAt: fireTimeFor(
          at,
          bookedAt(ledger, visit),
          book.settings.reminderLeadMinutes,
        ),
        target: {customerId},
        customerName: name,
        appointmentAt: at,
      });
    }
  }
  return timed.concat(
    Object.entries(namesByDay).map(([day, customerNames]) => ({
      kind: 'morning',
      id: `visits-${day}`,
      fireAt: Date.parse(instantAt(day, MORNING_TIME)),
      target: {visitsOn: day},
      customerNames,
    })),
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
    ...visitReminders(book, {from, to: dayOf(lastAppointment)}),
    ...dueReminders(book, {from, to}),
  ].filter(({fireAt}) => fireAt > now && fireAt <= last);
}

/** Those whose time has just passed, and which the phone may have yet to show. */
export function recentReminders(book: Book, now: number): Reminder[] {
  const since = now - MOST_DELAY_MS;
  const lastAppointment = now + book.settings.reminderLeadMinutes * MINUTE_MS;
  const period = {from: dayOf(since), to: dayOf(lastAppointment)};
  return [
    ...visitReminders(book, period),
    ...dueReminders(book, period),
  ].filter(({fireAt}) => fireAt > since && fireAt <= now);
}

/** The soonest reminders: one for each timed visit, and for each day one for its other visits and one for its dues. */
export function planReminders(book: Book, now: number): Reminder[] {
  // If the coming weeks already fill the list, later dates need not be searched.
  const near = firingWithin(NEAR_MONTHS, book, now);
  const reminders =
    near.length >= MAX_REMINDERS ? near : firingWithin(FAR_MONTHS, book, now);
  return reminders
    .sort((a, b) => a.fireAt - b.fireAt || compareText(a.id, b.id))
    .slice(0, MAX_REMINDERS);
}
