import type {Due, Ledger} from '../../domain/ledger/ledger';
import type {Translate} from '../../i18n/i18n';
import {jobTitle} from '../../i18n/jobTitle';

const MOST_NAMED = 3;

interface DueNames {
  /** An installment's are those of its plan, which may name none. */
  jobs: string[];
  installment: string | null;
}

function namesOf({id}: Due, ledger: Ledger, t: Translate): DueNames {
  const installment = ledger.installments.find(each => each.id === id);
  const plan = ledger.plans.find(each => each.id === installment?.planId);
  const jobIds = plan?.jobIds ?? [id];
  return {
    jobs: ledger.jobs
      .filter(job => jobIds.includes(job.id))
      .map(job => jobTitle(job, t)),
    installment:
      installment && plan
        ? t('terms.installmentOf', {seq: installment.seq, total: plan.count})
        : null,
  };
}

function shortList(
  dues: readonly Due[],
  nameOf: (due: Due) => string,
  t: Translate,
): string {
  const names = dues.slice(0, MOST_NAMED).map(nameOf).join(', ');
  const count = dues.length - MOST_NAMED;
  return count > 0
    ? t('messages.templates.andMoreDues', {names, count})
    : names;
}

/** Such as "Tap, Installment 2 of 6 (Boiler)". */
export function describeDues(
  dues: readonly Due[],
  ledger: Ledger,
  t: Translate,
): string {
  function nameOf(due: Due): string {
    const {jobs, installment} = namesOf(due, ledger, t);
    if (!installment) return jobs.join(', ');
    return jobs.length === 1 ? `${installment} (${jobs[0]})` : installment;
  }
  return shortList(dues, nameOf, t);
}

/** Such as "Tap, Boiler": a plan is named once, by its jobs. */
export function describeWholeDebt(ledger: Ledger, t: Translate): string {
  const planIds = new Map(
    ledger.installments.map(({id, planId}) => [id, planId]),
  );
  const oneEach = new Map(
    ledger.dues.map(due => [planIds.get(due.id) ?? due.id, due]),
  );
  const nameOf = (due: Due): string =>
    namesOf(due, ledger, t).jobs.join(', ') || t('installments.plan');
  return shortList([...oneEach.values()], nameOf, t);
}
