import type {Layout} from '../layout/layout';
import type {Row} from '../sheet';
import type {HoldReason, ListedCustomer, SkippedRow} from './outcome';
import {currencyReader} from './survey';

interface Currencies {
  /** What most of the list is in; null when nothing says. */
  main: string | null;
  others: SkippedRow<HoldReason>[];
}

/** A book has one currency. An amount that names none is taken to be in the book's. */
export function sortByCurrency(
  customers: readonly ListedCustomer[],
  rows: readonly Row[],
  layout: Layout,
  bookCurrency: string | null,
): Currencies {
  const currenciesOf = currencyReader(rows, layout);
  const balances = customers
    .filter(({balance}) => balance !== 0)
    .map(({row}) => ({row, named: currenciesOf(rows[row - 1] ?? [])}));
  const main = commonest(
    balances.flatMap(({named}) => named[0] ?? bookCurrency ?? []),
  );
  const others = balances.flatMap(({row, named}) => {
    const value = named.find(currency => currency !== main);
    return value ? {row, reason: 'otherCurrency' as const, value} : [];
  });
  return {main, others};
}

function commonest(values: readonly string[]): string | null {
  const counts = new Map<string, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return Array.from(counts).sort((a, b) => b[1] - a[1])[0]?.[0] ?? null;
}
