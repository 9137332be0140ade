import type {InstallmentRow} from '../domain/installments/installments';
import type {PlanProgress} from '../domain/installments/planProgress';
import type {Job} from '../domain/records/records';
import type {Formatter} from './format';
import type {Translate} from './i18n';
import {jobTitle} from './jobTitle';

const JOBS_IN_TITLE = 3;
const REDUCTIONS = ['writtenOff', 'rescheduled', 'unneeded'] as const;

export function listJobNames(jobs: readonly Job[], t: Translate): string {
  const named = jobs
    .slice(0, JOBS_IN_TITLE)
    .map(job => jobTitle(job, t))
    .join(', ');
  const count = jobs.length - JOBS_IN_TITLE;
  return count > 0 ? t('installments.forMore', {jobs: named, count}) : named;
}

/** What a plan is for. */
export function planTitle(
  {plan, jobs, owed}: PlanProgress,
  t: Translate,
): string {
  if (jobs.length > 0) return listJobNames(jobs, t);
  if (plan.jobIds.length > 0)
    return t('installments.forDeleted', {count: plan.jobIds.length});
  return t(owed > 0 ? 'installments.forNoJob' : 'installments.plan');
}

/** Such as "3 installments · Monthly". */
export function describePlanTerms({plan}: PlanProgress, t: Translate): string {
  const count = t('installments.count', {count: plan.count});
  return `${count} · ${t(`terms.frequency.${plan.frequency}`)}`;
}

/** What came off a plan without being paid. With what is paid and left, it makes the total. */
export function describeReductions(
  progress: PlanProgress,
  t: Translate,
  format: Formatter,
): string[] {
  return REDUCTIONS.filter(reason => progress[reason] > 0).map(reason =>
    t(`installments.reduced.${reason}`, {
      amount: format.money(progress[reason]),
    }),
  );
}

/** Such as "100.00 of 300.00 paid · 200.00 left". */
export function describePlanProgress(
  progress: PlanProgress,
  t: Translate,
  format: Formatter,
): string {
  const {plan, status, owed} = progress;
  const paid = t('installments.progress', {
    paid: format.money(progress.paid),
    total: format.money(plan.total),
  });
  if (status === 'cancelled') return paid;
  const left = owed > 0 ? [t('jobs.left', {amount: format.money(owed)})] : [];
  return [paid, ...describeReductions(progress, t, format), ...left].join(
    ' · ',
  );
}

/** What is paid and what is left on an installment. Empty where its amount and status say it all. */
export function describeInstallment(
  {amount, paidAmount, owed}: InstallmentRow,
  t: Translate,
  format: Formatter,
): string {
  const parts: string[] = [];
  if (paidAmount > 0 && paidAmount < amount)
    parts.push(
      t('installments.paidAmount', {amount: format.money(paidAmount)}),
    );
  if (owed > 0 && owed < amount)
    parts.push(t('jobs.left', {amount: format.money(owed)}));
  return parts.join(' · ');
}
