import type {InstallmentRow} from '../../domain/installments/installments';
import {
  progressOfPlans,
  type PlanProgress,
} from '../../domain/installments/planProgress';
import type {Ledger} from '../../domain/ledger/ledger';
import {describeReductions, planTitle} from '../../i18n/planText';
import type {Section} from '../print/paginate';
import type {PrintContext} from '../print/printable';
import {table, type Row} from './table';

function planRow(progress: PlanProgress, {t, format}: PrintContext): Row {
  const {plan, paid, owed} = progress;
  return {
    date: '',
    text: [
      planTitle(progress, t),
      ...describeReductions(progress, t, format),
    ].join(' · '),
    amounts: [
      format.amount(plan.total),
      format.amount(paid),
      format.amount(owed),
    ],
    look: 'total',
  };
}

function installmentRow(
  {seq, dueDate, amount, paidAmount, owed, shownAs}: InstallmentRow,
  total: number,
  {t, format}: PrintContext,
): Row {
  const row: Row = {
    date: format.day(dueDate),
    text: t('terms.installmentOf', {seq, total}),
    amounts: [
      format.amount(amount),
      format.amount(paidAmount),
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

/** Each plan that is owed today, above its open installments. With none, the section takes no room. */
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
      t('statement.columns.paid'),
      t('statement.columns.remaining'),
    ],
  };
  const rows = progressOfPlans(ledger, today)
    .filter(({owed, jobs}) => owed > 0 && jobs.length > 0)
    .flatMap(progress => [
      planRow(progress, context),
      ...progress.rows
        .filter(row => row.owed > 0)
        .map(row => installmentRow(row, progress.plan.count, context)),
    ]);
  return table(t('statement.openInstallments'), heads, rows);
}
