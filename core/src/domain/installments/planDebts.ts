import {
  type DatedMoney,
  type Debt,
  installmentDebt,
  settle,
  settleInOrder,
  settleLinkedInstallments,
  settleLinkedJobs,
} from '../ledger/debts';
import type {Id, Money} from '../records/fields';
import type {Installment, InstallmentPlan, Payment} from '../records/records';
import {sumOf} from '../values/money';
import {oldestFirst} from '../values/order';
import {enteredBefore} from './plans';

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

/**
 * Money settles the oldest debts dated by the day it was paid, and then the
 * installments to come. So a later job cannot take what was paid on the plan.
 */
function settleDayByDay(
  debts: readonly Debt[],
  installments: readonly Debt[],
  payments: readonly DatedMoney[],
): Money {
  let money = 0;
  let settledCount = 0;
  for (const {date, amount} of payments) {
    money += amount;
    while (money > 0) {
      const oldest = debts[settledCount];
      if (!oldest || oldest.date > date) break;
      money = settle(oldest, money);
      if (oldest.amount === 0) settledCount += 1;
    }
    money = settleInOrder(installments, money);
  }
  return money;
}

/** Settles jobs, given oldest first, under a plan. Returns every debt. */
export function settleWithPlan(
  jobs: readonly Debt[],
  records: PlanRecords,
): Debt[] {
  const {plan, schedule} = records;
  const {linked, before, since} = splitPayments(records);
  const planJobs = [
    ...jobs.filter(job => enteredBefore(job, plan)),
    ...jobs.filter(
      job => !enteredBefore(job, plan) && job.date <= plan.firstDue,
    ),
  ];

  let money = settleInOrder(planJobs, sumOf(settleLinkedJobs(jobs, before)));
  const installments = replaceWithInstallments(planJobs, schedule);
  money += settleLinkedInstallments(installments, linked);

  const openJobs = jobs.filter(job => job.amount > 0);
  const unlinked = settleLinkedJobs(openJobs, since.sort(oldestFirst));
  const debts = [...openJobs, ...installments].sort(oldestFirst);
  money += settleDayByDay(debts, installments, unlinked);
  settleInOrder(debts, money);
  return [...jobs, ...installments];
}
