import type {CalendarItem} from '@ustapad/core/domain/calendar/calendar';
import type {Book} from '@ustapad/core/domain/ledger/book';
import {paymentPurpose} from '@ustapad/core/i18n/entryText';
import type {Translate} from '@ustapad/core/i18n/i18n';
import {jobTitle} from '@ustapad/core/i18n/jobTitle';

/** "Installment 2 of 6", "Payment due · Boiler service" or "Windows · 4 Mill Lane". */
export function describeItem(
  item: CalendarItem,
  book: Book,
  t: Translate,
): string {
  const {id, kind, customer} = item;
  const work = kind === 'appointment' && item.visit.work;
  const label = work || t(`calendar.kind.${kind}`);
  if (kind === 'installment')
    return paymentPurpose({jobId: null, installmentId: id}, book, t) ?? label;

  const job = book.records.jobs.get(id);
  const detail = kind === 'job' ? job && jobTitle(job, t) : customer.address;
  return detail ? `${label} · ${detail}` : label;
}
