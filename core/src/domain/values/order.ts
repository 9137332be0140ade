import type {Day, Id, Instant} from '../records/fields';

interface Entered {
  id: Id;
  createdAt: Instant;
}

interface Dated extends Entered {
  date: Day;
}

/** For days, instants and ids. Names need `collatorFor`. */
export function compareText(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

/** The id breaks a tie, so that every device finds the same order. */
export function firstEnteredFirst(a: Entered, b: Entered): number {
  return compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);
}

export function oldestFirst(a: Dated, b: Dated): number {
  if (a.date === b.date) return firstEnteredFirst(a, b);
  return a.date < b.date ? -1 : 1;
}

export function newestFirst(a: Dated, b: Dated): number {
  return oldestFirst(b, a);
}

/** A binary search for how many items pass the test. Those that pass must come before all others. */
export function countLeading<Item>(
  items: readonly Item[],
  passes: (item: Item) => boolean,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (passes(items[middle] as Item)) low = middle + 1;
    else high = middle;
  }
  return low;
}
