import {addTo, nameKey} from '../../../domain/customers/knownPeople';
import {phoneKey} from '../../../domain/phones/phoneKey';
import type {HoldReason, ListedCustomer, SkippedRow} from './outcome';
import type {Walk} from './walk';

/** A row with its number and address as they are compared. */
interface Person extends Pick<ListedCustomer, 'row' | 'balance'> {
  number: string | null;
  address: string | null;
}

/**
 * One person's rows may be separate debts, or an old balance and a new one, so
 * none is picked. Only where none has a balance is the first one kept.
 */
export async function repeatedPeople(
  customers: readonly ListedCustomer[],
  country: string,
  walk: Walk,
): Promise<SkippedRow<HoldReason>[]> {
  const byName = new Map<string, ListedCustomer[]>();
  await walk(customers, listed => addTo(byName, nameKey(listed.name), listed));

  // Reading a number is slow, so only those of namesakes are read.
  const shared = [...byName.values()].filter(rows => rows.length > 1).flat();
  const namesakes = new Map<string, Person[]>();
  await walk(shared, ({row, name, phone, address, balance}) =>
    addTo(namesakes, nameKey(name), {
      row,
      balance,
      number: phoneKey(phone, country),
      address: address && nameKey(address),
    }),
  );
  return [...namesakes.values()].flatMap(tellApart).flatMap(repeatsIn);
}

/** Namesakes are different people when their numbers, or else their addresses, say so. */
function tellApart(namesakes: Person[]): Person[][] {
  const detail = (['number', 'address'] as const).find(name =>
    namesakes.every(person => person[name]),
  );
  if (!detail) return [namesakes];
  const people = new Map<string, Person[]>();
  for (const person of namesakes) addTo(people, person[detail] ?? '', person);
  return [...people.values()];
}

function repeatsIn(rows: Person[]): SkippedRow<HoldReason>[] {
  const [first, second] = rows;
  if (!first || !second) return [];
  const isSettled = rows.every(({balance}) => balance === 0);
  return rows.slice(isSettled ? 1 : 0).map(({row}) => ({
    row,
    reason: 'samePerson',
    value: row === first.row ? second.row : first.row,
  }));
}
