import {enteredBefore} from '../installments/plans';
import type {Id, Money} from '../records/fields';
import type {Job, Payment} from '../records/records';
import {sumOf} from '../values/money';
import {DebtQueue} from './DebtQueue';
import {dueDateOf, earliestDueFirst, onwardsFrom, type Debt} from './debts';
import {
  readingOrder,
  type DueRecords,
  type PaymentEntry,
  type PlanEntry,
} from './readingOrder';

/** What a payment has left to settle, or a plan to replace. */
interface Funds {
  entry: PaymentEntry | PlanEntry;
  amount: Money;
}

/** What one payment or plan took off one debt. */
export interface Settlement extends Funds {
  debt: Debt;
}

interface PlanDebts {
  jobIds: ReadonlySet<Id | null>;
  debts: Debt[];
}

/**
 * One pass down a customer's page, in which money goes to what was owed at
 * that point. docs/business-rules.md works through an example.
 */
export class Reading {
  /** Every job, and every installment of a plan that is not cancelled, oldest first. */
  readonly debts = new Map<Id | null, Debt>();
  /** In the order they happened. */
  readonly settlements: Settlement[] = [];

  private readonly byAge = new DebtQueue();
  private readonly byDueDate = new DebtQueue(earliestDueFirst);
  /** Newest first. */
  private readonly plans: PlanDebts[] = [];
  private readonly credits: Funds[] = [];

  constructor(records: DueRecords) {
    for (const entry of readingOrder(records)) {
      if (entry.type === 'job') this.readJob(entry.record);
      else if (entry.type === 'plan') this.readPlan(entry);
      else this.readPayment(entry);
    }
  }

  /** A job becomes a debt, and any credit settles it at once. */
  private readJob(job: Job): void {
    const {id, amount, createdAt} = job;
    const dueDate = dueDateOf(job);
    const debt = this.add({
      source: 'job',
      id,
      planId: null,
      dueDate,
      amount,
      createdAt,
    });
    while (debt.amount > 0) {
      const credit = this.credits.pop();
      if (!credit) return;
      this.settle(debt, credit);
      if (credit.amount > 0) this.credits.push(credit);
    }
  }

  /** Installments replace what is unpaid on the plan's jobs, and on earlier plans for them. */
  private readPlan(entry: PlanEntry): void {
    const {record: plan, jobIds, installments} = entry;
    const unpaid = this.unpaidOn(jobIds);
    const funds = {entry, amount: sumOf(installments)};
    this.settleEach(
      unpaid.filter(debt => enteredBefore(debt, plan)),
      funds,
    );
    this.settleEach(unpaid, funds);

    // What the jobs did not need comes off the last installments.
    let needed = sumOf(installments) - funds.amount;
    const debts = installments.map(({id, dueDate, amount: scheduled}) => {
      const amount = Math.min(scheduled, needed);
      needed -= amount;
      return this.add({
        source: 'installment',
        id,
        planId: plan.id,
        dueDate,
        amount,
        createdAt: plan.createdAt,
      });
    });
    this.plans.unshift({jobIds, debts});
  }

  /** A payment settles what it names, and then any debt. What is left is credit. */
  private readPayment(entry: PaymentEntry): void {
    const {record: payment} = entry;
    const funds = {entry, amount: payment.amount};
    this.settleEach(this.namedBy(payment), funds);

    const others = payment.kind === 'write_off' ? this.byAge : this.byDueDate;
    while (funds.amount > 0) {
      const debt = others.firstUnpaid();
      if (!debt) break;
      this.settle(debt, funds);
    }
    if (funds.amount > 0) this.credits.push(funds);
  }

  /** The job or installment that a payment names, and then the rest of its plan. */
  private namedBy({jobId, installmentId}: Payment): Debt[] {
    if (this.debts.has(installmentId))
      return this.plans.flatMap(plan => onwardsFrom(installmentId, plan.debts));
    const job = this.debts.get(jobId);
    return job ? [job, ...this.installmentsFor([job.id])] : [];
  }

  /** Oldest first. */
  private unpaidOn(jobIds: ReadonlySet<Id>): Debt[] {
    const installments = new Set(this.installmentsFor([...jobIds]));
    return this.byAge
      .allUnpaid()
      .filter(debt => jobIds.has(debt.id) || installments.has(debt));
  }

  private installmentsFor(jobIds: readonly Id[]): Debt[] {
    return this.plans
      .filter(plan => jobIds.some(id => plan.jobIds.has(id)))
      .flatMap(plan => plan.debts);
  }

  private add(debt: Debt): Debt {
    this.debts.set(debt.id, debt);
    this.byAge.add(debt);
    this.byDueDate.add(debt);
    return debt;
  }

  private settleEach(debts: readonly Debt[], funds: Funds): void {
    for (const debt of debts) {
      if (funds.amount === 0) return;
      this.settle(debt, funds);
    }
  }

  private settle(debt: Debt, funds: Funds): void {
    const amount = Math.min(debt.amount, funds.amount);
    if (amount === 0) return;
    debt.amount -= amount;
    funds.amount -= amount;
    this.settlements.push({entry: funds.entry, debt, amount});
  }
}

export function isWriteOff({entry}: Settlement): boolean {
  return entry.type === 'payment' && entry.record.kind === 'write_off';
}
