import {
  KIND_OF_ACTIVITY,
  type ActivityKind,
} from '../domain/activity/activityFeed';
import type {Book} from '../domain/ledger/book';
import type {Activity, Job, Payment} from '../domain/records/records';
import {dayOf} from '../domain/values/days';
import {ACTIVITY_TONES, type StatusTone} from '../theme/tones';
import {describeEdit} from './editText';
import type {Formatter} from './format';
import type {Translate} from './i18n';

/** More would not fit a row. */
const NAMES_IN_A_RUN = 8;

export interface ActivityText {
  kind: ActivityKind;
  /** Only money that came in is `paid`. */
  tone: StatusTone;
  /** Such as "Payment corrected". */
  event: string;
  customerName: string;
  /** The user's own text, such as a job's description, and then what changed. */
  details: string[];
  /** The amount that no longer counts, after a correction or a deletion. */
  amountBefore: string | null;
  amount: string | null;
}

function nameOf(
  line: Activity,
  {records}: Pick<Book, 'records'>,
  t: Translate,
): string {
  return records.customers.get(line.customerId)?.name ?? t('customers.one');
}

function toneOf({type}: Activity, payment?: Payment): StatusTone {
  const bringsNoMoney =
    type === 'payment_deleted' || (payment && payment.kind !== 'payment');
  return bringsNoMoney ? 'muted' : ACTIVITY_TONES[KIND_OF_ACTIVITY[type]];
}

/** Such an entry counts in the totals of its own day, and not in those above its line. */
function isAddedForAnotherDay(
  {type, at}: Activity,
  entry: Job | Payment,
): boolean {
  const isAdded = type === 'job_added' || type === 'payment_added';
  return isAdded && entry.date !== dayOf(at);
}

/** The text of one activity line, in the current language. */
export function describeActivity(
  line: Activity,
  book: Pick<Book, 'records'>,
  t: Translate,
  format: Formatter,
): ActivityText {
  const {type, refId, summary, amountBefore, amountAfter} = line;
  const kind = KIND_OF_ACTIVITY[type];
  const job = book.records.jobs.get(refId);
  const payment = book.records.payments.get(refId);
  const entry = job ?? payment;
  const entryName =
    kind === 'jobs'
      ? t(`terms.jobKind.${job?.kind ?? 'work'}`)
      : t(`terms.paymentKind.${payment?.kind ?? 'payment'}`);
  const customerName = nameOf(line, book, t);

  const {headline, details} = describeEdit(line.changes, t, format);
  const isSummarySaid =
    (kind === 'customers' && summary === customerName) ||
    line.changes.some(({after}) => after === summary);
  if (summary && !isSummarySaid && !headline) details.unshift(summary);
  if (entry && isAddedForAnotherDay(line, entry))
    details.push(t('activity.dated', {day: format.day(entry.date)}));

  const wasReplaced = amountBefore !== null && amountBefore !== amountAfter;
  return {
    kind,
    tone: toneOf(line, payment),
    event: headline ?? t(`activity.type.${type}`, {entry: entryName}),
    customerName,
    details,
    amountBefore: wasReplaced ? format.money(amountBefore) : null,
    amount: amountAfter === null ? null : format.money(amountAfter),
  };
}

/** Who a run of reminders went to. */
export function remindedNames(
  lines: readonly Activity[],
  book: Pick<Book, 'records'>,
  t: Translate,
): string {
  const names = lines
    .slice(0, NAMES_IN_A_RUN)
    .map(line => nameOf(line, book, t));
  return names.join(', ') + (lines.length > names.length ? '…' : '');
}
