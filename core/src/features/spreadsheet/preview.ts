import type {OnProgress} from '../../data/db/LocalDatabase';
import type {Money} from '../../domain/records/fields';
import {LIMITS} from '../../domain/records/limits';
import {isOwnExport} from './exportCustomers';
import {headerOf} from './layout/headerRow';
import type {Layout} from './layout/layout';
import {alreadyOnFile, type CustomersOnFile} from './rows/alreadyOnFile';
import {sortByCurrency} from './rows/mixedCurrencies';
import type {SkippedRow} from './rows/outcome';
import {readRows, type SortedRows} from './rows/readRows';
import {repeatedPeople} from './rows/samePerson';
import {surveyMarks, type AmbiguousAmount} from './rows/survey';
import {surveyDates, type AmbiguousDate} from './rows/surveyDates';
import {createWalk, type Walk} from './rows/walk';
import type {Row, Sheet} from './sheet';

/** What the user has to settle before the list can be imported. */
export type Question =
  | {kind: 'nameColumn'}
  | {kind: 'columnRole'; column: number}
  | {kind: 'tooManyRows'}
  | {kind: 'decimalMark'; unsettled: AmbiguousAmount}
  | {
      kind: 'dateOrder';
      unsettledDate: AmbiguousDate;
      unsettled: AmbiguousAmount | null;
    };

export interface Preview extends SortedRows {
  kind: 'ready';
  owed: Money;
  /** What customers are in credit by, as a positive amount. */
  credit: Money;
  /** The list's currency, where it is not the book's. */
  foreignCurrency: string | null;
  /** The amount and the date that the user was asked about. */
  unsettled: AmbiguousAmount | null;
  unsettledDate: AmbiguousDate | null;
}

export interface Destination extends CustomersOnFile {
  currency: string | null;
}

const NO_BOOK: Destination = {customers: [], currency: null, country: ''};
const NAME_ROLES = ['name', 'surname', 'company', 'contact'] as const;
/** Decimal marks, dates, rows, the book's customers, three for who is on file, two for repeats, and currencies. */
const PASSES = 10;

/** What importing the sheet would do. It changes nothing. */
export async function previewImport(
  {rows}: Sheet,
  layout: Layout,
  book: Destination = NO_BOOK,
  onProgress?: OnProgress,
): Promise<Preview | Question> {
  if (!NAME_ROLES.some(role => layout.roles.includes(role)))
    return {kind: 'nameColumn'};
  if (layout.roles.includes(null))
    return {kind: 'columnRole', column: layout.roles.indexOf(null)};

  const walk = createWalk(PASSES, onProgress);
  const {language, unsettled} = await surveyMarks(
    rows,
    layout,
    book.currency,
    walk,
  );
  if (unsettled && !layout.amountsIn) return {kind: 'decimalMark', unsettled};
  const {order, unsettledDate} = await surveyDates(rows, layout, walk);
  if (unsettledDate && !layout.dateOrder)
    return {kind: 'dateOrder', unsettledDate, unsettled};

  const notation = {
    language: layout.amountsIn ?? language,
    isConfirmed: layout.amountsIn !== null,
    currency: book.currency,
    dateOrder: order ?? layout.dateOrder ?? 'dayFirst',
  };
  const read = await readRows(rows, layout, notation, book.country, walk);
  if (read.customers.length + read.heldBack.length > LIMITS.spreadsheetRows)
    return {kind: 'tooManyRows'};
  const compared = await compareRows(read, rows, layout, book, walk);
  return {kind: 'ready', unsettled, unsettledDate, ...compared};
}

/** Sets aside the rows that read well alone, but clash with other rows or with the book. */
async function compareRows(
  read: SortedRows,
  rows: readonly Row[],
  layout: Layout,
  book: Destination,
  walk: Walk,
): Promise<Omit<Preview, 'kind' | 'unsettled' | 'unsettledDate'>> {
  const known = await alreadyOnFile(read.customers, book, walk);
  const onFile = [...known.leftOut, ...known.heldBack];
  const newcomers = without(read.customers, onFile);

  const repeated = isOwnExport(headerOf(rows, layout.headerRow))
    ? []
    : await repeatedPeople(newcomers, book.country, walk);
  const currencies = await sortByCurrency(
    read.customers,
    rows,
    layout,
    book.currency,
    walk,
  );
  const clashes = repeated.concat(
    without(without(currencies.others, onFile), repeated),
  );

  const customers = without(newcomers, clashes);
  return {
    customers,
    heldBack: read.heldBack.concat(known.heldBack, clashes).sort(byRow),
    leftOut: read.leftOut.concat(known.leftOut).sort(byRow),
    owed: customers.reduce((sum, {balance}) => sum + Math.max(balance, 0), 0),
    credit: customers.reduce((sum, {balance}) => sum - Math.min(balance, 0), 0),
    foreignCurrency: currencies.foreign,
  };
}

function without<T extends {row: number}>(
  items: readonly T[],
  skipped: readonly SkippedRow[],
): T[] {
  const rows = new Set(skipped.map(({row}) => row));
  return items.filter(({row}) => !rows.has(row));
}

function byRow(a: SkippedRow, b: SkippedRow): number {
  return a.row - b.row;
}
