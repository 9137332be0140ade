import {
  KIND_OF_ACTIVITY,
  type ActivityKind,
} from '../domain/activity/activityFeed';
import type {Book} from '../domain/ledger/book';
import type {Activity} from '../domain/records/records';
import type {Formatter} from './format';
import type {Translate} from './i18n';

export interface ActivityText {
  kind: ActivityKind;
  /** Such as "Payment corrected". */
  event: string;
  customerName: string;
  /** The user's own text, such as a job's description. It may be empty. */
  detail: string;
  /** The amount that no longer counts, after a correction or a deletion. */
  amountBefore: string | null;
  amount: string | null;
}

/** The text of one activity line, in the current language. */
export function describeActivity(
  line: Activity,
  {records}: Pick<Book, 'records'>,
  t: Translate,
  format: Formatter,
): ActivityText {
  const {type, refId, summary, amountBefore, amountAfter} = line;
  const kind = KIND_OF_ACTIVITY[type];
  const entry =
    kind === 'jobs'
      ? t(`terms.jobKind.${records.jobs.get(refId)?.kind ?? 'work'}`)
      : t(
          `terms.paymentKind.${records.payments.get(refId)?.kind ?? 'payment'}`,
        );
  const customerName =
    records.customers.get(line.customerId)?.name ?? t('customers.one');
  const wasReplaced = amountBefore !== null && amountBefore !== amountAfter;
  return {
    kind,
    event: t(`activity.type.${type}`, {entry}),
    customerName,
    detail: kind === 'customers' && summary === customerName ? '' : summary,
    amountBefore: wasReplaced ? format.money(amountBefore) : null,
    amount: amountAfter === null ? null : format.money(amountAfter),
  };
}
