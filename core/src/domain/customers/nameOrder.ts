import type {Customer, Language} from '../records/records';
import {countLeading, firstEnteredFirst} from '../values/order';
import {collatorFor} from './search';

export type NameSorter = (customers: readonly Customer[]) => Customer[];

/** With more changes than this, sorting afresh is quicker. */
const FEW_CHANGES = 100;

/**
 * Sorts by name. It starts from its last result, so that saving one customer
 * moves only that one. Sorting 5,000 names afresh takes 14 ms with no JIT, which
 * would more than double that save, and on Android each comparison calls into Java.
 */
export function createNameSorter(language: Language): NameSorter {
  const collator = collatorFor(language);
  const byName = (a: Customer, b: Customer): number =>
    collator.compare(a.name, b.name) || firstEnteredFirst(a, b);
  let last: Customer[] = [];

  function sort(customers: readonly Customer[]): Customer[] {
    const unplaced = new Set(customers);
    const sorted = last.filter(customer => unplaced.delete(customer));
    if (unplaced.size > FEW_CHANGES) return [...customers].sort(byName);
    for (const customer of unplaced) {
      const place = countLeading(sorted, other => byName(other, customer) < 0);
      sorted.splice(place, 0, customer);
    }
    return sorted;
  }

  return customers => (last = sort(customers));
}
