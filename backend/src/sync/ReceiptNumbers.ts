import type {Change} from '@ustapad/core/domain/records/records';

/** A restored database skips this many, which devices may have handed out. */
export const RECEIPT_GAP_AFTER_RESTORE = 1000;

export function receiptNoOf(change: Change): number | null {
  return change.collection === 'payments' ? change.record.receiptNo : null;
}

/** An account's receipt numbers during one push. */
export class ReceiptNumbers {
  private readonly taken: Set<number>;

  constructor(
    public next: number,
    taken: number[],
  ) {
    this.taken = new Set(taken);
  }

  /** The number if it is free, and from now on taken. Otherwise null. */
  claim(receiptNo: number | null): number | null {
    if (receiptNo === null || this.taken.has(receiptNo)) return null;
    this.taken.add(receiptNo);
    this.raiseTo(receiptNo + 1);
    return receiptNo;
  }

  raiseTo(next: number): void {
    this.next = Math.max(this.next, next);
  }
}
