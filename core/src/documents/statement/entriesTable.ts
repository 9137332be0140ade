import {sumOfJobs, sumOfPayments} from '../../domain/ledger/entryTotals';
import type {History, HistoryLine} from '../../domain/ledger/history';
import type {Job, Payment, PaymentMethod} from '../../domain/records/records';
import type {Period} from '../../domain/values/periods';
import {jobTitle} from '../../i18n/jobTitle';
import type {Section} from '../print/paginate';
import type {PrintContext} from '../print/printable';
import {table, type Row} from './table';

export function describeJob(job: Job, {t}: PrintContext): string {
  const title = jobTitle(job, t);
  if (job.kind === 'work') return title;
  const label = t(`terms.jobKind.${job.kind}`);
  return title === label ? label : `${label} · ${title}`;
}

type DescribePayment = (payment: Payment) => string;

/** Translating costs more than all the rest of a row, so each method is worded once. */
function paymentDescriber({t}: PrintContext): DescribePayment {
  const labels: Partial<Record<PaymentMethod, string>> = {};
  return ({kind, method, receiptNo}) => {
    if (kind !== 'payment') return t(`terms.paymentKind.${kind}`);
    const label = (labels[method] ??=
      `${t('terms.paymentKind.payment')} · ${t(`terms.method.${method}`)}`);
    return receiptNo === null
      ? label
      : `${label} · ${t('statement.receiptNo', {number: receiptNo})}`;
  };
}

function entryRow(
  line: HistoryLine,
  describePayment: DescribePayment,
  context: PrintContext,
): Row {
  const {format} = context;
  const date = format.day(line.record.date);
  const amount = format.amount(line.record.amount);
  const balance = format.amount(line.balance);
  return line.type === 'job'
    ? {
        date,
        text: describeJob(line.record, context),
        amounts: [amount, '', balance],
      }
    : {
        date,
        text: describePayment(line.record),
        amounts: ['', amount, balance],
      };
}

export function entriesTable(
  history: History,
  period: Period | null,
  context: PrintContext,
): Section {
  const {t, format} = context;
  const heads: Row = {
    date: t('documents.date'),
    text: t('statement.columns.description'),
    amounts: [
      t('statement.columns.charged'),
      t('statement.columns.paid'),
      t('statement.columns.balance'),
    ],
  };
  const describePayment = paymentDescriber(context);
  const rows = history.lines.map(line =>
    entryRow(line, describePayment, context),
  );
  if (rows.length === 0)
    rows.push({
      date: '',
      text: t('statement.noEntries'),
      amounts: ['', '', ''],
    });
  if (period) {
    rows.unshift({
      date: format.day(period.from),
      text: t('statement.broughtForward'),
      amounts: ['', '', format.amount(history.broughtForward)],
    });
  }
  rows.push({
    date: '',
    text: t('statement.closingBalance'),
    amounts: [
      format.amount(sumOfJobs(history.totals)),
      format.amount(sumOfPayments(history.totals)),
      format.amount(history.closingBalance),
    ],
    look: 'total',
  });
  return table(t('statement.entries'), heads, rows);
}
