import type {Book} from '../ledger/book';
import type {Due} from '../ledger/debts';
import {isLate} from '../ledger/dues';
import type {Day, Id, Money} from '../records/fields';
import type {Customer} from '../records/records';
import {addDays} from '../values/days';
import {compareText} from '../values/order';
import {isWithin, type Period} from '../values/periods';
import {byTimeOfDay, type Visit} from '../visits/openVisits';

interface ItemOfDay {
  /** The id of the customer, regular job, job or installment that the item is about. */
  id: Id;
  day: Day;
  customer: Customer;
}

export interface AppointmentItem extends ItemOfDay {
  kind: 'appointment';
  visit: Visit;
}

export interface DueItem extends ItemOfDay {
  kind: Due['source'];
  amount: Money;
  overdue: boolean;
}

export type CalendarItem = AppointmentItem | DueItem;
/** How many items of each kind a day has. */
export type DayMarks = Record<CalendarItem['kind'], number>;

export interface AgendaDay {
  day: Day;
  items: CalendarItem[];
}

export function appointmentsIn(book: Book, period: Period): AppointmentItem[] {
  const items: AppointmentItem[] = [];
  for (const {customer, visits} of book.ledgers.values()) {
    for (const visit of visits) {
      if (!isWithin(visit.day, period)) continue;
      const id = visit.regularJobId ?? customer.id;
      items.push({kind: 'appointment', id, day: visit.day, customer, visit});
    }
  }
  return items;
}

export function duesIn(book: Book, period: Period): DueItem[] {
  const items: DueItem[] = [];
  for (const {customer, dues} of book.ledgers.values()) {
    for (const due of dues) {
      const day = due.dueDate;
      if (day === null || day > period.to) break;
      if (day < period.from) continue;
      const {source: kind, id, amount} = due;
      items.push({
        kind,
        id,
        day,
        customer,
        amount,
        overdue: isLate(due, book.today),
      });
    }
  }
  return items;
}

/** Days with nothing on them are left out. */
export function calendarMarks(
  book: Book,
  period: Period,
): Record<Day, DayMarks> {
  const marks: Record<Day, DayMarks> = {};
  for (const {day, kind} of [
    ...appointmentsIn(book, period),
    ...duesIn(book, period),
  ]) {
    const counts = (marks[day] ??= {appointment: 0, installment: 0, job: 0});
    counts[kind] += 1;
  }
  return marks;
}

/** Appointments by their time, then dues from the largest. */
function itemsIn(book: Book, period: Period): CalendarItem[] {
  return [
    ...appointmentsIn(book, period).sort((a, b) =>
      byTimeOfDay(a.visit, b.visit),
    ),
    ...duesIn(book, period).sort((a, b) => b.amount - a.amount),
  ];
}

export function itemsOn(book: Book, day: Day): CalendarItem[] {
  return itemsIn(book, {from: day, to: day});
}

/** The days that have items, out of `days` days starting with `from`. */
export function agenda(book: Book, from: Day, days: number): AgendaDay[] {
  const byDay: Record<Day, AgendaDay> = {};
  for (const item of itemsIn(book, {from, to: addDays(from, days - 1)})) {
    (byDay[item.day] ??= {day: item.day, items: []}).items.push(item);
  }
  return Object.values(byDay).sort((a, b) => compareText(a.day, b.day));
}
