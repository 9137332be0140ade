import {
  balanceStatusOf,
  type BalanceStatus,
  type Ledger,
} from '../domain/ledger/ledger';
import type {Day, Money} from '../domain/records/fields';
import {daysBetween} from '../domain/values/days';
import type {Translate} from './i18n';

/** All that a list needs to know about a customer's money. */
type BalanceFigures = Pick<
  Ledger,
  'balance' | 'overdue' | 'overdueSince' | 'owedSince'
>;

interface ListedBalance {
  status: BalanceStatus;
  /** Never negative: the status says when it is a credit. */
  amount: Money;
  /** Null unless `amount` is only the overdue part of it. */
  wholeBalance: Money | null;
}

/** A list of the overdue shows what is overdue, so that its rows add up to that total. */
export function listedBalance(
  figures: BalanceFigures,
  listsOverdue: boolean,
): ListedBalance {
  const {balance, overdue} = figures;
  const status = balanceStatusOf(figures);
  return listsOverdue && overdue < balance
    ? {status, amount: overdue, wholeBalance: balance}
    : {status, amount: Math.abs(balance), wholeBalance: null};
}

/** "34 days late", "Owed for 12 days", or the plain status when there are no days to count. */
export function describeBalanceStatus(
  figures: BalanceFigures,
  today: Day,
  t: Translate,
): string {
  const {overdueSince, owedSince} = figures;
  if (overdueSince)
    return t('customers.daysLate', {count: daysBetween(overdueSince, today)});
  if (owedSince && owedSince < today)
    return t('customers.daysOwed', {count: daysBetween(owedSince, today)});
  return t(`terms.balanceStatus.${balanceStatusOf(figures)}`);
}
