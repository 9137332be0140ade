import type {Day, Id, Money} from '@ustapad/core/domain/records/fields';
import {LIMITS} from '@ustapad/core/domain/records/limits';
import {
  type Change,
  FREQUENCIES,
  PAYMENT_METHODS,
} from '@ustapad/core/domain/records/records';
import {addDays, dayOf, instantAt} from '@ustapad/core/domain/values/days';

import {BookWriter} from './BookWriter';
import {BUSINESSES, WORK} from './trade';

export interface BookSize {
  customers: number;
  /** Each job comes with one payment. */
  jobsEach: number;
  /** Whether every customer is on a plan of 60 installments. */
  onPlans?: boolean;
}

/** A busy account, which enters the same number of jobs and payments every day. */
interface BusyYears {
  customers: number;
  years: number;
}

export const BOOK_SHAPES = {
  usual: {customers: 500, jobsEach: 10},
  large: {customers: 5000, jobsEach: 10},
  oneBigCustomer: {customers: 1, jobsEach: 10_000},
  allOnPlans: {customers: 500, jobsEach: 10, onPlans: true},
  oneYear: {customers: 500, years: 1},
  fiveYears: {customers: 500, years: 5},
} satisfies Record<string, BookSize | BusyYears>;
export type BookShape = keyof typeof BOOK_SHAPES;

const HISTORY_DAYS = 730;
const ENTRY_GAP_MS = 100;
const BUSY_JOBS_A_DAY = 25;
/** Spreads a busy day's entries over its working hours. */
const BUSY_ENTRY_GAP_MS = 15 * 60_000;
const FIRST_NAMES =
  'Ali Ayşe Cem Çetin Deniz Elif Gül Hasan Irmak İpek İsmail Mehmet Oya Özge Şule Ümit'.split(
    ' ',
  );
const SURNAMES =
  'Arslan Aydın Çelik Demir Doğan Erdoğan Işık Kaya Koç Kurt Özdemir Öztürk Polat Şahin Yıldız Yılmaz'.split(
    ' ',
  );

function writeCustomer(
  writer: BookWriter,
  place: number,
  addedOn: Day,
  today: Day,
): Id {
  const {pick, between} = writer.random;
  const {address, streets} = BUSINESSES.tr;
  const appointment = instantAt(
    addDays(today, between(-5, 60)),
    `${between(10, 17)}:00`,
  );
  return writer.customer(addedOn, {
    name: `${pick(FIRST_NAMES)} ${pick(FIRST_NAMES)} ${pick(SURNAMES)}`,
    phone: `0500 ${String(place).padStart(7, '0')}`,
    address: address(pick(streets), between(1, 90)),
    notes:
      place % 4 === 0
        ? 'Gitmeden önce aranacak, kapı şifresi yöneticide.'
        : null,
    nextAppointmentAt: place % 5 === 0 ? appointment : null,
  }).id;
}

/** Returns what is left to pay: one job in ten is only half paid. */
function writeJobAndPayment(
  writer: BookWriter,
  customerId: Id,
  date: Day,
): Money {
  const {pick, between} = writer.random;
  const {price, tr: description} = pick(Object.values(WORK));
  const dueDate =
    between(1, 5) === 1 ? null : addDays(date, pick([0, 7, 14, 30, 60]));
  const amount = price * BUSINESSES.tr.minorUnits;
  const paid = between(1, 10) === 1 ? amount / 2 : amount;

  const job = writer.job({customerId, date, dueDate, description, amount});
  writer.payment({
    customerId,
    date,
    amount: paid,
    method: pick(PAYMENT_METHODS),
    jobId: pick([job.id, null, null]),
  });
  return amount - paid;
}

function writePlan(
  writer: BookWriter,
  customerId: Id,
  owed: Money,
  today: Day,
): void {
  const {pick, between} = writer.random;
  const date = addDays(today, -between(1, 90));
  const amount = WORK.bathroom.price * BUSINESSES.tr.minorUnits;
  writer.job({customerId, date, description: WORK.bathroom.tr, amount});
  writer.plan(customerId, date, {
    total: owed + amount,
    count: LIMITS.maxInstallments,
    frequency: pick(FREQUENCIES),
    firstDue: addDays(date, 7),
  });
}

/** Two years of records, one customer after another. */
function bookOfSize(seed: number, size: BookSize, today: Day): Change[] {
  const writer = new BookWriter(seed, ENTRY_GAP_MS);
  const addedOn = addDays(today, -HISTORY_DAYS - 1);
  for (let place = 0; place < size.customers; place++) {
    const customerId = writeCustomer(writer, place, addedOn, today);
    let owed = 0;
    for (let job = 0; job < size.jobsEach; job++) {
      const date = addDays(today, -writer.random.between(1, HISTORY_DAYS));
      owed += writeJobAndPayment(writer, customerId, date);
    }
    if (size.onPlans) writePlan(writer, customerId, owed, today);
  }
  return writer.changes;
}

/** The customers, and then one day after another until yesterday. */
function busyBook(seed: number, size: BusyYears, today: Day): Change[] {
  const writer = new BookWriter(seed, BUSY_ENTRY_GAP_MS);
  const firstDay = addDays(today, -365 * size.years);
  const customerIds = Array.from({length: size.customers}, (_, place) =>
    writeCustomer(
      writer,
      place,
      addDays(firstDay, place - size.customers),
      today,
    ),
  );
  for (let date = firstDay; date < today; date = addDays(date, 1)) {
    for (let job = 0; job < BUSY_JOBS_A_DAY; job++) {
      writeJobAndPayment(writer, writer.random.pick(customerIds), date);
    }
  }
  return writer.changes;
}

/** The same records for the same arguments. See `activityLinesFor`. */
export function generateBook({
  seed,
  shape,
  today = dayOf(Date.now()),
}: {
  seed: number;
  shape: BookShape | BookSize;
  today?: Day;
}): Change[] {
  const size = typeof shape === 'string' ? BOOK_SHAPES[shape] : shape;
  return 'years' in size
    ? busyBook(seed, size, today)
    : bookOfSize(seed, size, today);
}
