import type {Customer, Language} from '../records/records';
import {countLeading, firstEnteredFirst} from '../values/order';
import {sortByName} from './customerList';
import {collatorFor} from './search';

export type NameSorter = (customers: readonly Customer[]) => Customer[];

/** With more changes than this, sorting afresh is quicker. */
const FEW_CHANGES = 10;

/**
 * Sorts by name. It starts from its last result, so that saving one customer
 * moves only that one. Sorting 5,000 names afresh takes more than a frame with no JIT.
 */
export function createNameSorter(language: Language): NameSorter {
  const byName = (a: Customer, b: Customer): number =>
    collatorFor(language).compare(a.name, b.name) || firstEnteredFirst(a, b);
  let last: Customer[] = [];

  function sort(customers: readonly Customer[]): Customer[] {
    const unplaced = new Set(customers);
    const sorted = last.filter(customer => unplaced.delete(customer));
    if (unplaced.size > FEW_CHANGES)
      return sortByName(customers, language, firstEnteredFirst);
    for (const customer of unplaced) {
      const place = countLeading(sorted, other => byName(other, customer) < 0);
      sorted.splice(place, 0, customer);
    }
    return sorted;
  }

  return customers => (last = sort(customers));
}
