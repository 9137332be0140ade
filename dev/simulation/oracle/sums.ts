import {planProgress} from '@ustapad/core/domain/installments/installments';
import type {Book} from '@ustapad/core/domain/ledger/book';
import type {Id, Money} from '@ustapad/core/domain/records/fields';
import type {Collection, RecordOf} from '@ustapad/core/domain/records/records';

import {recordsIn, type Snapshot} from './snapshots';

/** Figures by what they are, such as `balance of <id>`. */
export type Sums = Map<string, Money>;

function total(items: readonly {amount: Money}[]): Money {
  return items.reduce((sum, item) => sum + item.amount, 0);
}

/** Worked out from the bare records, with none of the product's rules. */
export function sumsOfRecords(snapshot: Snapshot): Sums {
  const live = <C extends Collection>(collection: C): RecordOf<C>[] =>
    recordsIn(snapshot, collection).filter(record => record.deletedAt === null);
  const [jobs, payments] = [live('jobs'), live('payments')];
  const [plans, installments] = [
    live('installmentPlans'),
    live('installments'),
  ];

  function paidOn(planId: Id): Money {
    const parts = installments.filter(part => part.planId === planId);
    const linked = payments.filter(payment =>
      parts.some(part => part.id === payment.installmentId),
    );
    return Math.min(total(linked), total(parts));
  }

  const sums: Sums = new Map();
  let owed = 0;
  for (const {id} of live('customers')) {
    const isTheirs = (record: {customerId: Id}): boolean =>
      record.customerId === id;
    const balance =
      total(jobs.filter(isTheirs)) - total(payments.filter(isTheirs));
    owed += Math.max(balance, 0);
    sums
      .set(`balance of ${id}`, balance)
      .set(`dues of ${id}`, Math.max(balance, 0));
    plans
      .filter(isTheirs)
      .forEach(plan => sums.set(`paid on ${plan.id}`, paidOn(plan.id)));
  }
  return sums.set('total owed', owed);
}

export function sumsOnScreen({ledgers, totals, today}: Book): Sums {
  const sums: Sums = new Map();
  for (const [id, ledger] of ledgers) {
    sums
      .set(`balance of ${id}`, ledger.balance)
      .set(`dues of ${id}`, total(ledger.dues));
    for (const plan of ledger.plans)
      sums.set(`paid on ${plan.id}`, planProgress(ledger, plan, today).paid);
  }
  return sums.set('total owed', totals.owed);
}
