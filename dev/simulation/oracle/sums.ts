import {progressOfPlans} from '@ustapad/core/domain/installments/planProgress';
import type {Book} from '@ustapad/core/domain/ledger/book';
import type {Id, Money} from '@ustapad/core/domain/records/fields';
import type {
  Collection,
  Payment,
  RecordOf,
} from '@ustapad/core/domain/records/records';

import {recordsIn, type Snapshot} from './snapshots';

/** Figures by what they are, such as `balance of <id>`. */
export type Sums = Map<string, Money>;

function total(items: readonly {amount: Money}[]): Money {
  return items.reduce((sum, item) => sum + item.amount, 0);
}

function totalNaming(
  parts: readonly {id: Id}[],
  payments: readonly Payment[],
): Money {
  return total(
    payments.filter(payment =>
      parts.some(part => part.id === payment.installmentId),
    ),
  );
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

  function namedOn(planId: Id): Money {
    const parts = installments.filter(part => part.planId === planId);
    return Math.min(totalNaming(parts, payments), total(parts));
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
      .forEach(plan => sums.set(`named money on ${plan.id}`, namedOn(plan.id)));
  }
  return sums.set('total owed', owed);
}

export function sumsOnScreen({ledgers, totals, today}: Book): Sums {
  const sums: Sums = new Map();
  for (const [id, ledger] of ledgers) {
    sums
      .set(`balance of ${id}`, ledger.balance)
      .set(`dues of ${id}`, total(ledger.dues));
    for (const {plan, rows, owed, unneeded} of progressOfPlans(ledger, today)) {
      // Other money and later plans can settle more of a plan, but never less.
      const settled = total(rows) - owed - unneeded;
      sums.set(
        `named money on ${plan.id}`,
        Math.min(totalNaming(rows, ledger.payments), settled),
      );
    }
  }
  return sums.set('total owed', totals.owed);
}
