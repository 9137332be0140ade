import type {Day, Id, Money} from '../records/fields';
import type {Debt} from './debts';
import {isLate, settledDebts} from './dues';
import type {Ledger} from './ledger';

export interface JobProgress {
  /** `inPlan`: nothing is open on the job, because installments replaced it. */
  status: 'paid' | 'open' | 'overdue' | 'inPlan';
  open: Money;
}

/** By job id, for every job of the customer. Work it out once for a list. */
export function progressByJob(
  ledger: Ledger,
  today: Day,
): Map<Id, JobProgress> {
  const planIsOpen = ledger.dues.some(due => due.source === 'installment');

  function statusOf(job: Debt): JobProgress['status'] {
    if (job.amount > 0) return isLate(job, today) ? 'overdue' : 'open';
    return job.inPlan && planIsOpen ? 'inPlan' : 'paid';
  }

  const jobs = settledDebts(ledger).filter(debt => debt.source === 'job');
  return new Map(
    jobs.map(job => [job.id, {status: statusOf(job), open: job.amount}]),
  );
}
