import {nameKey} from '../../../domain/knownPeople';
import {phoneKey} from '../../../domain/phoneKey';
import type {HoldReason, ListedCustomer, SkippedRow} from './outcome';

/**
 * One person's rows may be separate debts, or an old balance and a new one, so
 * none is picked. Only where they all agree is the first one kept.
 */
export function repeatedPeople(
  customers: readonly ListedCustomer[],
): SkippedRow<HoldReason>[] {
  return groupBy(customers, ({name}) => nameKey(name))
    .filter(namesakes => namesakes.length > 1)
    .flatMap(tellApart)
    .flatMap(rows => {
      const [first, second] = rows;
      if (!first || !second) return [];
      const agree = rows.every(({balance}) => balance === first.balance);
      return rows.slice(agree ? 1 : 0).map(({row}) => ({
        row,
        reason: 'samePerson' as const,
        value: row === first.row ? second.row : first.row,
      }));
    });
}

/** Namesakes are different people when their numbers, or else their addresses, say so. */
function tellApart(namesakes: ListedCustomer[]): ListedCustomer[][] {
  if (namesakes.every(({phone}) => phoneKey(phone)))
    return groupBy(namesakes, ({phone}) => phoneKey(phone));
  if (namesakes.every(({address}) => address))
    return groupBy(namesakes, ({address}) => nameKey(address ?? ''));
  return [namesakes];
}

function groupBy<T>(items: readonly T[], keyOf: (item: T) => unknown): T[][] {
  const groups = new Map<unknown, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return Array.from(groups.values());
}
