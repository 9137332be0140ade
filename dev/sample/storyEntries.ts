import type {Day, Id, Money} from '@ustapad/core/domain/records/fields';
import type {Language} from '@ustapad/core/domain/records/records';
import {addDays} from '@ustapad/core/domain/values/days';
import {translatorFor} from '@ustapad/core/i18n/i18n';

import type {BookWriter} from './BookWriter';
import type {Story} from './stories';
import {BUSINESSES, WORK} from './trade';

export const PAYMENT_TERM_DAYS = 14;
const METHODS = [
  'cash',
  'cash',
  'bank_transfer',
  'bank_transfer',
  'card',
] as const;

export interface Sample {
  writer: BookWriter;
  language: Language;
  today: Day;
  firstDay: Day;
}

/** Returns what is left to pay, as does `writeJob`. */
function writeOpening(
  {writer, language, firstDay}: Sample,
  customerId: Id,
  pounds: number,
): Money {
  return writer.job({
    customerId,
    kind: 'opening',
    date: firstDay,
    description: translatorFor(language)('terms.jobKind.opening'),
    amount: pounds * BUSINESSES[language].minorUnits,
  }).amount;
}

function writeJob(
  {writer, language, today}: Sample,
  customerId: Id,
  [work, daysAgo, paidPounds]: Story['jobs'][number],
): Money {
  const {minorUnits} = BUSINESSES[language];
  const {price, [language]: description} = WORK[work];
  const date = addDays(today, -daysAgo);
  const dueDate = addDays(date, PAYMENT_TERM_DAYS);
  const amount = price * minorUnits;
  const paid = (paidPounds ?? price) * minorUnits;
  const method = writer.random.pick(METHODS);

  writer.job({customerId, date, dueDate, description, amount});
  if (paid > 0) writer.payment({customerId, date, method, amount: paid});
  return amount - paid;
}

function writePlan(
  writer: BookWriter,
  {customerId, date, amount: total}: {customerId: Id; date: Day; amount: Money},
  {paid, ...terms}: NonNullable<Story['plan']>,
): void {
  const firstDue = addDays(date, PAYMENT_TERM_DAYS);
  const installments = writer.plan(customerId, date, {
    ...terms,
    total,
    firstDue,
  });
  for (const {id, dueDate, amount} of installments.slice(0, paid)) {
    writer.payment({
      customerId,
      installmentId: id,
      date: dueDate,
      amount,
      method: 'bank_transfer',
    });
  }
}

export function writeEntries(
  sample: Sample,
  customerId: Id,
  story: Story,
): void {
  const {writer, today} = sample;
  let owed = story.openingDebt
    ? writeOpening(sample, customerId, story.openingDebt)
    : 0;
  for (const job of story.jobs) owed += writeJob(sample, customerId, job);

  const [, lastJobDaysAgo = 0] = story.jobs.at(-1) ?? [];
  const rest = {
    customerId,
    date: addDays(today, -lastJobDaysAgo),
    amount: owed,
  };
  if (story.plan) writePlan(writer, rest, story.plan);
  if (story.restWrittenOff)
    writer.payment({...rest, kind: 'write_off', method: 'other'});
}
