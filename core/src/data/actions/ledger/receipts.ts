import type {Id} from '../../../domain/records/fields';
import type {Payment} from '../../../domain/records/records';
import type {OpenAccount} from '../../session/openAccount';

/** A customer is waiting for the receipt, so a weak signal counts as none. */
const PATIENCE_MS = 4000;

/** The payment with its receipt number, or without one if the server is out of reach. */
export async function withReceiptNo(
  account: OpenAccount,
  payment: Payment,
): Promise<Payment> {
  if (payment.receiptNo !== null) return payment;

  let timer: ReturnType<typeof setTimeout> | undefined;
  const tooSlow = new Promise<null>(resolve => {
    timer = setTimeout(() => resolve(null), PATIENCE_MS);
  });
  const receiptNo = await Promise.race([
    takeNumber(account, payment.id).catch(() => null),
    tooSlow,
  ]);
  clearTimeout(timer);
  return {...payment, receiptNo};
}

async function takeNumber(
  {sync, api}: OpenAccount,
  paymentId: Id,
): Promise<number> {
  await sync.pushNow();
  return (await api.takeReceiptNo(paymentId)).receiptNo;
}
