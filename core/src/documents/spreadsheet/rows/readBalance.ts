import type {Money} from '../../../domain/fields';
import {LIMITS} from '../../../domain/limits';
import type {AmountError} from '../../../domain/money';
import {
  filledCells,
  MONEY_ROLES,
  type Columns,
  type MoneyRole,
} from '../layout/layout';
import {wordsOf, type Cell, type Row} from '../sheet';
import {parseStoredFigures, parseTypedFigures, type Notation} from './notation';
import {isProblem, type HoldReason, type Problem} from './outcome';
import {sideOf, writtenAmount} from './writtenAmount';

/** A role is missing when its cells are empty. */
type Sums = Partial<Record<MoneyRole, Money>>;

const PAID =
  /^((kismen |kismi )?(odendi|odedi|odenmis)|tahsil edildi|kapandi|iptal|(partly |partially |fully )?paid( in full)?|settled|cancell?ed)$/;
const REASONS: Record<AmountError, HoldReason> = {
  empty: 'unreadableAmount',
  invalid: 'unreadableAmount',
  tooManyDecimals: 'tooManyDecimals',
  tooLarge: 'amountTooLarge',
};

export function readBalance(
  row: Row,
  columns: Columns,
  notation: Notation,
): Money | Problem {
  const sums: Sums = {};
  for (const role of MONEY_ROLES) {
    for (const cell of filledCells(row, columns[role])) {
      const amount = readAmount(cell, notation);
      if (isProblem(amount)) return amount;
      sums[role] = (sums[role] ?? 0) + amount;
    }
  }
  const balance = balanceOf(sums, columns);
  if (isProblem(balance) || balance === 0) return balance;
  if (Math.abs(balance) > LIMITS.amount) return {reason: 'amountTooLarge'};
  return withRemarks(balance, row, columns);
}

function readAmount(cell: Cell, notation: Notation): Money | Problem {
  const written = writtenAmount(cell);
  if (!written) return {reason: 'unreadableAmount', value: cell};
  const parsed =
    typeof cell === 'number'
      ? parseStoredFigures(written.figures)
      : parseTypedFigures(written.figures, notation);
  if (!parsed.ok) return {reason: REASONS[parsed.error], value: cell};
  return written.side === 'credit' ? -parsed.amount : parsed.amount;
}

function balanceOf(sums: Sums, columns: Columns): Money | Problem {
  const {balance = 0, credit = 0, debt = 0, paid = 0} = sums;
  const stated = balance - Math.abs(credit);
  const workedOut = debt - paid;
  const isStated = 'balance' in sums || 'credit' in sums;

  if (!('debt' in sums) && !('paid' in sums)) return stated;
  if (columns.balance.length === 0)
    return paid < 0 ? {reason: 'unclearSign'} : workedOut + stated;
  if (columns.debt.length === 0) return stated;
  if (columns.paid.length === 0)
    return isStated ? stated : {reason: 'doesNotAddUp'};
  if (!isStated) return paid < 0 ? {reason: 'unclearSign'} : workedOut;
  // Ledgers often print the balance with no sign, or payments with a minus.
  if (Math.abs(stated) === Math.abs(workedOut)) return workedOut;
  return stated === debt - Math.abs(paid) ? stated : {reason: 'doesNotAddUp'};
}

/** Other cells may say that the amount is a credit, or is no longer owed. */
function withRemarks(
  balance: Money,
  row: Row,
  columns: Columns,
): Money | Problem {
  const remarks = filledCells(row, [...columns.status, ...columns.notes]);
  const paidRemark = remarks.find(cell => PAID.test(wordsOf(cell)));
  if (paidRemark && balance > 0)
    return {reason: 'markedPaid', value: paidRemark};

  const [marker] = filledCells(row, columns.side);
  // A lone "A" among the remarks may as well mean "aktif".
  const word = remarks.find(cell => wordsOf(cell).length > 2 && sideOf(cell));
  const side = sideOf(marker ?? word ?? '');
  if (side === 'credit') return -Math.abs(balance);
  const isUnclear = side === 'debt' ? balance < 0 : marker !== undefined;
  return isUnclear ? {reason: 'unclearSign'} : balance;
}
