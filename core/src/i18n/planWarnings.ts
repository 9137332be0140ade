import {tickedChoices, type JobChoice} from '../domain/installments/jobChoices';
import {progressOfPlans} from '../domain/installments/planProgress';
import type {DueRecords} from '../domain/ledger/readingOrder';
import type {Day, Id} from '../domain/records/fields';
import type {InstallmentPlan} from '../domain/records/records';
import {sumOf} from '../domain/values/money';
import type {Formatter} from './format';
import type {Translate} from './i18n';
import {listJobNames} from './planText';

export function newPlanWarnings(
  {total, jobIds}: Pick<InstallmentPlan, 'total' | 'jobIds'>,
  choices: readonly JobChoice[],
  t: Translate,
  format: Formatter,
): string[] {
  if (choices.length === 0) return [t('installments.noUnpaidJobs')];
  const ticked = tickedChoices(choices, jobIds);
  const left = sumOf(ticked);
  const rescheduled = ticked
    .filter(({onPlans}) => onPlans > 0)
    .map(({job}) => job);

  const warnings: string[] = [];
  if (rescheduled.length > 0)
    warnings.push(
      t('installments.reschedules', {jobs: listJobNames(rescheduled, t)}),
    );
  if (left > 0 && total > left)
    warnings.push(t('installments.exceedsJobs', {amount: format.money(left)}));
  return warnings;
}

/** What deleting a job does to its installments. Null if it is on no active plan. */
export function jobDeletionWarning(
  records: DueRecords,
  jobId: Id,
  today: Day,
  t: Translate,
  format: Formatter,
): string | null {
  const planIds = progressOfPlans(records, today)
    .filter(({owed, jobs}) => owed > 0 && jobs.some(job => job.id === jobId))
    .map(({plan}) => plan.id);
  if (planIds.length === 0) return null;

  const jobs = records.jobs.filter(job => job.id !== jobId);
  const open = progressOfPlans({...records, jobs}, today).find(
    ({plan, owed}) => owed > 0 && planIds.includes(plan.id),
  );
  if (!open) return t('installments.afterDeletion.closed');
  return open.jobs.length > 0
    ? t('installments.afterDeletion.goesOn', {amount: format.money(open.owed)})
    : t('installments.afterDeletion.stays');
}
