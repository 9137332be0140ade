import type {Ledger} from '../ledger/ledger';
import type {Day, Money} from '../records/fields';
import {sumOf} from '../values/money';

/**
 * What a payment code asks for: the debt, less the installments that are not
 * due yet. If that leaves nothing, it is the next installment.
 */
export function amountToPay({dues}: Pick<Ledger, 'dues'>, today: Day): Money {
  const payable = dues.filter(
    ({source, dueDate}) => source === 'job' || !dueDate || dueDate <= today,
  );
  return sumOf(payable.length > 0 ? payable : dues.slice(0, 1));
}
