import {
  currentPlan,
  planProgress,
  type InstallmentRow,
} from '../../domain/installments/installments';
import type {Ledger} from '../../domain/ledger/ledger';
import type {Section} from '../print/paginate';
import type {PrintContext} from '../print/printable';
import {table, type Row} from './table';

function installmentRow(
  {seq, dueDate, amount, owed, shownAs}: InstallmentRow,
  total: number,
  {t, format}: PrintContext,
): Row {
  const row: Row = {
    date: format.day(dueDate),
    text: t('terms.installmentOf', {seq, total}),
    amounts: [
      format.amount(amount),
      format.amount(amount - owed),
      format.amount(owed),
    ],
  };
  if (shownAs !== 'overdue') return row;
  return {
    ...row,
    text: `${row.text} · ${t('terms.installmentStatus.overdue')}`,
    look: 'overdue',
  };
}

/** The installments that are open today. With none, the section takes no room. */
export function installmentsTable(
  ledger: Ledger,
  context: PrintContext,
): Section {
  const {t, today} = context;
  const heads: Row = {
    date: t('statement.columns.dueDate'),
    text: t('statement.columns.description'),
    amounts: [
      t('statement.columns.amount'),
      t('statement.columns.settled'),
      t('statement.columns.remaining'),
    ],
  };
  const plan = currentPlan(ledger);
  const rows = plan
    ? planProgress(ledger, plan, today)
        .rows.filter(row => row.owed > 0)
        .map(row => installmentRow(row, plan.count, context))
    : [];
  return table(t('statement.openInstallments'), heads, rows);
}
