import {
  type Debt,
  installmentDebt,
  settle,
  settleInOrder,
  settleLinkedInstallments,
  settleLinkedJobs,
} from './debts';
import type {Id, Money} from './fields';
import {sumOf} from './money';
import {compareText, oldestFirst} from './order';
import {enteredBefore} from './plans';
import type {Installment, InstallmentPlan, Payment} from './records';

interface PlanRecords {
  plan: InstallmentPlan;
  schedule: readonly Installment[];
  payments: readonly Payment[];
}

function splitPayments({
  plan,
  schedule,
  payments,
}: PlanRecords): Record<'linked' | 'before' | 'since', Payment[]> {
  const ids = new Set<Id | null>(schedule.map(installment => installment.id));
  const others = payments.filter(payment => !ids.has(payment.installmentId));
  return {
    linked: payments.filter(payment => ids.has(payment.installmentId)),
    before: others.filter(payment => enteredBefore(payment, plan)),
    since: others.filter(payment => !enteredBefore(payment, plan)),
  };
}

/** What the jobs do not need comes off the last installments. */
function replaceWithInstallments(
  jobs: readonly Debt[],
  schedule: readonly Installment[],
): Debt[] {
  const installments = schedule.map(installmentDebt);
  let excess = sumOf(installments);
  for (const job of jobs) {
    job.inPlan = excess > 0 && job.amount > 0;
    excess = settle(job, excess);
  }
  settleInOrder([...installments].reverse(), excess);
  return installments;
}

/** Whether some payment, as it was entered, left the customer owing nothing. */
function wasPaidOff(
  planned: Money,
  jobs: readonly Debt[],
  payments: readonly Payment[],
): boolean {
  if (sumOf(payments) < planned) return false;
  const moves = [
    ...jobs,
    ...payments.map(({createdAt, amount}) => ({createdAt, amount: -amount})),
  ].sort((a, b) => compareText(a.createdAt, b.createdAt));

  let owed = planned;
  for (const move of moves) {
    owed += move.amount;
    if (owed <= 0) return true;
  }
  return false;
}

/** Settles jobs, given oldest first, under a plan. Returns every debt. */
export function settleWithPlan(
  jobs: readonly Debt[],
  records: PlanRecords,
): Debt[] {
  const {plan, schedule} = records;
  const {linked, before, since} = splitPayments(records);
  const planJobs = jobs.filter(
    job => enteredBefore(job, plan) || job.date <= plan.firstDue,
  );

  let money = settleInOrder(planJobs, settleLinkedJobs(jobs, before));
  const installments = replaceWithInstallments(planJobs, schedule);
  const openJobs = jobs.filter(job => job.amount > 0);
  const paidOff = wasPaidOff(sumOf(installments), openJobs, [
    ...linked,
    ...since,
  ]);

  money += settleLinkedInstallments(installments, linked);
  money += settleLinkedJobs(openJobs, since);
  // A new job must not take the money that paid the plan off, and so reopen it.
  if (paidOff) money = settleInOrder(installments, money);

  if (money > 0) {
    settleInOrder([...openJobs, ...installments].sort(oldestFirst), money);
  }
  return [...jobs, ...installments];
}
