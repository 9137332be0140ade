import type {Payment} from '@ustapad/core/domain/records/records';

type Stub = Pick<Payment, 'id' | 'receiptNo'>;

const isNumbered = (stub: Stub): boolean => stub.receiptNo !== null;

/** Every receipt number that has left the server. */
export class ReceiptStubs {
  private readonly printed: Stub[] = [];
  private readonly downloaded: Stub[] = [];

  notePrinted(payment: Stub): void {
    if (isNumbered(payment)) this.printed.push(payment);
  }

  noteDownloaded(payment: Stub): void {
    if (isNumbered(payment)) this.downloaded.push(payment);
  }

  judge(payments: Payment[], hasRestoredDump: boolean): string[] {
    const all = [
      ...this.printed,
      ...this.downloaded,
      ...payments.filter(isNumbered),
    ];
    const finalNumbers = new Map(
      payments.map(({id, receiptNo}) => [id, receiptNo]),
    );
    const shared = all.filter(a =>
      all.some(b => a.receiptNo === b.receiptNo && a.id !== b.id),
    );
    // A restored server may number a payment anew before a phone has brought the old number back.
    const lost = hasRestoredDump
      ? this.downloaded.filter(({id}) => !finalNumbers.get(id))
      : all.filter(({id, receiptNo}) => finalNumbers.get(id) !== receiptNo);
    return [
      ...shared.map(
        ({receiptNo}) => `Receipt ${receiptNo} was given to two payments`,
      ),
      ...lost.map(
        ({id, receiptNo}) =>
          `payments/${id} lost its receipt number ${receiptNo}`,
      ),
    ];
  }
}
