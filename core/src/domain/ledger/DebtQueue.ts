import {countLeading} from '../values/order';
import type {Debt} from './debts';

/** Keeps debts in order, so that finding the next to settle does not grow slower with the years. */
export class DebtQueue {
  private readonly debts: Debt[] = [];
  /** Every debt before this index is settled. */
  private start = 0;

  /** Debts that compare equal stay in the order they were added. */
  constructor(
    private readonly compare: (a: Debt, b: Debt) => number = () => 0,
  ) {}

  add(debt: Debt): void {
    const last = this.debts.at(-1);
    if (!last || this.compare(last, debt) <= 0) this.debts.push(debt);
    else this.insert(debt);
  }

  private insert(debt: Debt): void {
    const index = countLeading(
      this.debts,
      other => this.compare(other, debt) <= 0,
    );
    this.debts.splice(index, 0, debt);
    this.start = Math.min(this.start, index);
  }

  firstUnpaid(): Debt | undefined {
    while (this.debts[this.start]?.amount === 0) this.start += 1;
    return this.debts[this.start];
  }

  allUnpaid(): Debt[] {
    return this.debts.filter(debt => debt.amount > 0);
  }
}
