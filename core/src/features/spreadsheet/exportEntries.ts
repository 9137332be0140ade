import {createYielder, slicesOf} from '../../data/scheduling';
import type {Book} from '../../domain/ledger/book';
import {listJobs, listPayments} from '../../domain/ledger/entries';
import type {Money} from '../../domain/records/fields';
import type {Change} from '../../domain/records/records';
import {oldestFirst} from '../../domain/values/order';
import type {Period} from '../../domain/values/periods';
import {paymentPurpose} from '../../i18n/entryText';
import {translatorFor} from '../../i18n/i18n';
import {jobTitle} from '../../i18n/jobTitle';
import {guardText} from './cellText';
import {amountCell, csvFile, csvLines, type CsvFile} from './writeCsv';

const TEXT_COLUMNS = [
  'date',
  'customer',
  'type',
  'description',
  'method',
  'receiptNo',
] as const;
const AMOUNT_COLUMNS = ['billed', 'collected', 'other'] as const;
const ROWS_PER_SLICE = 1000;

type Entry = Change<'jobs' | 'payments'>;
type Amounts = Partial<Record<(typeof AMOUNT_COLUMNS)[number], Money>>;

/** Billed and collected add up to the report's figures. What else moves a balance is kept apart. */
function amountsOf({collection, record}: Entry): Amounts {
  const {kind, amount} = record;
  if (kind === 'work') return {billed: amount};
  if (kind === 'payment') return {collected: amount};
  if (kind === 'refund') return {collected: -amount};
  return {other: collection === 'payments' ? -amount : amount};
}

function entriesIn(
  book: Book,
  period: Period | null,
): (Entry & {name: string})[] {
  return [
    ...listJobs(book, period).rows.map(({record, customer: {name}}) => ({
      collection: 'jobs' as const,
      record,
      name,
    })),
    ...listPayments(book, period).rows.map(({record, customer: {name}}) => ({
      collection: 'payments' as const,
      record,
      name,
    })),
  ];
}

/** A period's jobs and payments, oldest first, for the accountant. A null period means all time. */
export async function exportEntries(
  book: Book,
  period: Period | null,
): Promise<CsvFile> {
  const {language} = book.settings;
  const t = translatorFor(language);
  const terms = t('terms', {returnObjects: true});

  function describe({collection, record}: Entry): string[] {
    if (collection === 'jobs')
      return [
        terms.jobKind[record.kind],
        guardText(jobTitle(record, t)),
        '',
        '',
      ];
    return [
      terms.paymentKind[record.kind],
      guardText(paymentPurpose(record, book, t) ?? ''),
      record.kind === 'payment' ? terms.method[record.method] : '',
      String(record.receiptNo ?? ''),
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
  const yieldIfSlow = createYielder();
  const entries = entriesIn(book, period);
  await yieldIfSlow();
  entries.sort((a, b) => oldestFirst(a.record, b.record));

  let lines = csvLines([titles], language);
  for (const slice of slicesOf(entries, ROWS_PER_SLICE)) {
    await yieldIfSlow();
    const rows = slice.map(entry => [
      entry.record.date,
      guardText(entry.name),
      ...describe(entry),
      ...amountCells(amountsOf(entry)),
    ]);
    lines += csvLines(rows, language);
  }
  const days = period ? [period.from, period.to] : [book.today];
  return csvFile([t('reports.entries.fileName'), ...days], lines);
}
