import type {EntryTotals} from '../domain/ledger/entryTotals';
import type {Money} from '../domain/records/fields';
import type {Translate} from './i18n';

export interface BalancePart {
  name: Exclude<keyof EntryTotals, 'received'> | 'paid';
  label: string;
  amount: Money;
}

/**
 * The figures that make up a customer's balance. Billed and Paid mean what
 * they mean in Reports, and the rest are named only where there are any.
 */
export function balanceParts(totals: EntryTotals, t: Translate): BalancePart[] {
  const paid = totals.received - totals.refunded;
  const part = (name: BalancePart['name'], amount: Money): BalancePart => ({
    name,
    label: t(`customers.balanceParts.${name}`),
    amount,
  });
  const others = [
    part('openingDebt', totals.openingDebt),
    part('openingCredit', totals.openingCredit),
    part('writtenOff', totals.writtenOff),
    // Handing back an opening credit refunds more than was paid.
    part('refunded', -paid),
  ];
  return [
    part('billed', totals.billed),
    part('paid', Math.max(paid, 0)),
    ...others.filter(({amount}) => amount > 0),
  ];
}
