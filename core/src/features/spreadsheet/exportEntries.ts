import type {Book} from '../../domain/ledger/book';
import {listJobs, listPayments} from '../../domain/ledger/entries';
import type {Money} from '../../domain/records/fields';
import type {Job, Payment} from '../../domain/records/records';
import {oldestFirst} from '../../domain/values/order';
import type {Period} from '../../domain/values/periods';
import {paymentPurpose} from '../../i18n/entryText';
import {translatorFor} from '../../i18n/i18n';
import {jobTitle} from '../../i18n/jobTitle';
import {guardText} from './cellText';
import {amountCell, writeCsv, type CsvFile} from './writeCsv';

const TEXT_COLUMNS = [
  'date',
  'customer',
  'type',
  'description',
  'method',
  'receiptNo',
] as const;
const AMOUNT_COLUMNS = ['billed', 'collected', 'other'] as const;

type Amounts = Partial<Record<(typeof AMOUNT_COLUMNS)[number], Money>>;

/** Billed and collected add up to the report's figures. What else moves a balance is kept apart. */
function amountsOf(entry: Job | Payment): Amounts {
  const {kind, amount} = entry;
  if (kind === 'work') return {billed: amount};
  if (kind === 'payment') return {collected: amount};
  if (kind === 'refund') return {collected: -amount};
  return {other: 'method' in entry ? -amount : amount};
}

/** A period's jobs and payments, oldest first, for the accountant. A null period means all time. */
export function exportEntries(book: Book, period: Period | null): CsvFile {
  const {language} = book.settings;
  const t = translatorFor(language);
  const terms = t('terms', {returnObjects: true});

  function describe(entry: Job | Payment): string[] {
    if (!('method' in entry))
      return [terms.jobKind[entry.kind], guardText(jobTitle(entry, t)), '', ''];
    return [
      terms.paymentKind[entry.kind],
      guardText(paymentPurpose(entry, book, t) ?? ''),
      entry.kind === 'payment' ? terms.method[entry.method] : '',
      String(entry.receiptNo ?? ''),
    ];
  }

  function amountCells(amounts: Amounts): string[] {
    return AMOUNT_COLUMNS.map(column => {
      const amount = amounts[column];
      return amount === undefined ? '' : amountCell(amount, language);
    });
  }

  const titles = [...TEXT_COLUMNS, ...AMOUNT_COLUMNS].map(column =>
    t(`reports.entries.columns.${column}`),
  );
  const rows = [
    ...listJobs(book, period).rows,
    ...listPayments(book, period).rows,
  ]
    .sort((a, b) => oldestFirst(a.record, b.record))
    .map(({record, customer}) => [
      record.date,
      guardText(customer.name),
      ...describe(record),
      ...amountCells(amountsOf(record)),
    ]);
  const days = period ? [period.from, period.to] : [book.today];
  return writeCsv(
    [t('reports.entries.fileName'), ...days],
    [titles, ...rows],
    language,
  );
}
