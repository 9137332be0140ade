import {currencyCode} from '../../../domain/values/currency';
import type {Layout} from '../layout/layout';
import type {Row} from '../sheet';
import type {HoldReason, ListedCustomer, SkippedRow} from './outcome';
import {currencyReader} from './survey';
import type {Walk} from './walk';

interface Currencies {
  /** What most of the list is in, where that is not the book's. */
  foreign: string | null;
  others: SkippedRow<HoldReason>[];
}

/** A book has one currency. An amount that names none is taken to be in the book's. */
export async function sortByCurrency(
  customers: readonly ListedCustomer[],
  rows: readonly Row[],
  layout: Layout,
  bookCurrency: string | null,
  walk: Walk,
): Promise<Currencies> {
  const currenciesOf = currencyReader(rows, layout, bookCurrency);
  const ofBook = bookCurrency && (currencyCode(bookCurrency) ?? bookCurrency);
  const counts = new Map<string, number>();
  const naming: {row: number; named: string[]}[] = [];
  await walk(customers, ({row, balance}) => {
    if (balance === 0) return;
    const named = currenciesOf(rows[row - 1] ?? []);
    const currency = named[0] ?? ofBook;
    if (currency !== null)
      counts.set(currency, (counts.get(currency) ?? 0) + 1);
    if (named.length > 0) naming.push({row, named});
  });

  const main = commonest(counts);
  const others = naming.flatMap(({row, named}) => {
    const value = named.find(currency => currency !== main);
    return value ? {row, reason: 'otherCurrency' as const, value} : [];
  });
  return {foreign: main === ofBook ? null : main, others};
}

function commonest(counts: ReadonlyMap<string, number>): string | null {
  return Array.from(counts).sort((a, b) => b[1] - a[1])[0]?.[0] ?? null;
}
