import {nameKey} from '../../../domain/customers/knownPeople';
import {phoneKey} from '../../../domain/phones/phoneKey';
import type {HoldReason, ListedCustomer, SkippedRow} from './outcome';
import type {Walk} from './walk';

/** A row with its name as it is compared. */
type Person = Pick<
  ListedCustomer,
  'row' | 'name' | 'phone' | 'address' | 'balance'
>;

/**
 * One person's rows may be separate debts, or an old balance and a new one, so
 * none is picked. Only where none has a balance is the first one kept.
 */
export async function repeatedPeople(
  customers: readonly ListedCustomer[],
  country: string,
  walk: Walk,
): Promise<SkippedRow<HoldReason>[]> {
  const people: Person[] = [];
  await walk(customers, ({row, name, phone, address, balance}) =>
    people.push({
      row,
      name: nameKey(name),
      phone,
      address,
      balance,
    }),
  );
  return groupBy(people, ({name}) => name)
    .filter(namesakes => namesakes.length > 1)
    .flatMap(namesakes => tellApart(namesakes, country))
    .flatMap(rows => {
      const [first, second] = rows;
      if (!first || !second) return [];
      const isSettled = rows.every(({balance}) => balance === 0);
      return rows.slice(isSettled ? 1 : 0).map(({row}) => ({
        row,
        reason: 'samePerson' as const,
        value: row === first.row ? second.row : first.row,
      }));
    });
}

/** Namesakes are different people when their numbers, or else their addresses, say so. */
function tellApart(namesakes: Person[], country: string): Person[][] {
  const numberOf = ({phone}: Person): string | null => phoneKey(phone, country);
  if (namesakes.every(numberOf)) return groupBy(namesakes, numberOf);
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
