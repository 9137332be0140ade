import type {Id} from '../../../domain/records/fields';
import type {Payment} from '../../../domain/records/records';
import type {OpenAccount} from '../../session/openAccount';
import {whileUserWaits} from '../../whileUserWaits';

/** The payment with its receipt number, or without one if the server is out of reach. */
export async function withReceiptNo(
  account: OpenAccount,
  payment: Payment,
): Promise<Payment> {
  if (payment.receiptNo !== null) return payment;

  const receiptNo = await whileUserWaits(takeNumber(account, payment.id));
  return {...payment, receiptNo};
}

async function takeNumber(
  {sync, api}: OpenAccount,
  paymentId: Id,
): Promise<number> {
  await sync.pushNow();
  return (await api.takeReceiptNo(paymentId)).receiptNo;
}
