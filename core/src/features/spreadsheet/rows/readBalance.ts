import type {Money} from '../../../domain/records/fields';
import {LIMITS} from '../../../domain/records/limits';
import type {AmountError} from '../../../domain/values/money';
import {
  filledCells,
  MONEY_ROLES,
  type ColumnRole,
  type Columns,
  type MoneyRole,
} from '../layout/layout';
import {wordsOf, type Cell, type Row} from '../sheet';
import {parseStoredFigures, parseTypedFigures, type Notation} from './notation';
import {isProblem, type HoldReason, type Problem} from './outcome';
import {paidRemark} from './paidRemark';
import {sideOf, writtenAmount} from './writtenAmount';

/** A role is missing when its cells are empty. */
type Sums = Partial<Record<MoneyRole, Money>>;

const REASONS: Record<AmountError, HoldReason> = {
  empty: 'unreadableAmount',
  invalid: 'unreadableAmount',
  tooManyDecimals: 'tooManyDecimals',
  tooLarge: 'amountTooLarge',
};

export function readBalance(
  row: Row,
  header: Row,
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
  const paid = balance > 0 && paidRemark(row, header, columns);
  return paid
    ? {reason: 'markedPaid', value: paid}
    : withSide(balance, row, columns);
}

export function readAmount(cell: Cell, notation: Notation): Money | Problem {
  const written = writtenAmount(cell, notation.currency);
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
  const has = (role: ColumnRole): boolean => columns[role].length > 0;

  if (debt === 0 && paid === 0) return stated;
  if (has('balance') && has('debt')) {
    if ('balance' in sums || 'credit' in sums)
      return has('paid') ? checked(stated, debt, paid, has('side')) : stated;
    // An empty balance beside a bill may mean that all is paid, or that nothing is.
    if (!has('paid')) return {reason: 'balanceMissing'};
  }
  // A minus may mark every payment, or a refund.
  return paid < 0 ? {reason: 'unclearSign'} : debt - paid + stated;
}

function checked(
  stated: Money,
  debt: Money,
  paid: Money,
  hasSideColumn: boolean,
): Money | Problem {
  if (stated === debt - paid || stated === debt - Math.abs(paid)) return stated;
  if (stated !== paid - debt) return {reason: 'doesNotAddUp'};
  return hasSideColumn ? debt - paid : {reason: 'unclearSign'};
}

/** Other cells may say that the amount is a credit. */
function withSide(balance: Money, row: Row, columns: Columns): Money | Problem {
  const remarks = filledCells(row, [...columns.status, ...columns.notes]);
  // Elsewhere, a bare "Credit" may be a way to pay.
  remarks.push(
    ...filledCells(row, columns.extra).filter(cell =>
      /^(alacakli|fazla odeme|in credit|overpaid)$/.test(wordsOf(cell)),
    ),
  );

  const [marker] = filledCells(row, columns.side);
  // A lone "A" among the remarks may as well mean "aktif".
  const word = remarks.find(cell => wordsOf(cell).length > 2 && sideOf(cell));
  const side = sideOf(marker ?? word ?? '');
  // Beside a bill that is part paid, "Credit" contradicts the figures.
  const isRestOfABill =
    balance > 0 &&
    [columns.debt, columns.paid].every(
      role => filledCells(row, role).length > 0,
    );
  if (side === 'credit' && !marker && isRestOfABill)
    return {reason: 'unclearSign'};
  if (side === 'credit') return -Math.abs(balance);
  const isUnclear = side === 'debt' ? balance < 0 : marker !== undefined;
  return isUnclear ? {reason: 'unclearSign'} : balance;
}
