import {progressOfPlans} from '../../domain/installments/planProgress';
import type {Book} from '../../domain/ledger/book';
import type {Ledger} from '../../domain/ledger/ledger';
import type {Day, Id, Money} from '../../domain/records/fields';
import type {Payment} from '../../domain/records/records';
import {oldestFirst} from '../../domain/values/order';
import type {Translate} from '../../i18n/i18n';
import {planTitle} from '../../i18n/planText';

/** An installment or a job that a payment can be made for. */
export interface PaymentLink {
  id: Id;
  label: string;
  /** The installment's due date, or the job's date. */
  day: Day;
  owed: Money;
  /** Null for a job. */
  planId: Id | null;
}

/** What is still open, and the one that the payment is linked to already. */
export function paymentLinks(
  ledger: Ledger,
  today: Day,
  linkedId: Id,
  t: Translate,
): PaymentLink[] {
  const plans = progressOfPlans(ledger, today).filter(
    ({status}) => status !== 'cancelled',
  );
  const hasSeveral = plans.filter(({owed}) => owed > 0).length > 1;
  const installments = plans.flatMap(progress =>
    progress.rows
      .filter(row => row.owed > 0 || row.id === linkedId)
      .map(({id, seq, dueDate, owed}) => {
        const name = t('terms.installmentOf', {
          seq,
          total: progress.plan.count,
        });
        const label = hasSeveral ? `${name} · ${planTitle(progress, t)}` : name;
        return {id, label, day: dueDate, owed, planId: progress.plan.id};
      }),
  );

  const owedOn = new Map(ledger.dues.map(due => [due.id, due.amount]));
  const jobs = ledger.jobs
    .filter(job => owedOn.has(job.id) || job.id === linkedId)
    .sort(oldestFirst)
    .map(({id, description, date}) => ({
      id,
      label: description,
      day: date,
      owed: owedOn.get(id) ?? 0,
      planId: null,
    }));
  return [...installments, ...jobs];
}

/** The first installment that is still short, if the link is to a later one of its plan. */
export function earlierInstallment(
  links: readonly PaymentLink[],
  linkId: Id,
): PaymentLink | null {
  const place = links.findIndex(link => link.id === linkId);
  const planId = links[place]?.planId;
  if (!planId) return null;
  return (
    links
      .slice(0, place)
      .find(link => link.planId === planId && link.owed > 0) ?? null
  );
}

export function linkFields(
  {records}: Book,
  linkId: Id,
): Pick<Payment, 'jobId' | 'installmentId'> {
  return {
    jobId: records.jobs.has(linkId) ? linkId : null,
    installmentId: records.installments.has(linkId) ? linkId : null,
  };
}
