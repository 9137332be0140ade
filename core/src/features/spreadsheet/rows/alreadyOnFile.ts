import {
  importedCustomer,
  importedOpening,
} from '../../../data/actions/customers/importedIds';
import {knownPeople} from '../../../domain/customers/knownPeople';
import {
  areNamesAlike,
  areNumbersAlike,
} from '../../../domain/customers/likeness';
import type {RecordsById} from '../../../domain/ledger/book';
import {mainPhone} from '../../../domain/phones/splitPhones';
import type {Id} from '../../../domain/records/fields';
import type {Customer} from '../../../domain/records/records';
import type {ListedCustomer} from './outcome';
import type {SortedRows} from './readRows';
import type {Walk} from './walk';

export interface CustomersOnFile {
  customers: readonly Customer[];
  /** They tell what earlier imports brought in. A preview with no book has none. */
  records?: RecordsById;
  country: string;
}

/** What an imported customer's id is made from. */
export function rowContent({
  name,
  phone,
  address,
  balance,
}: ListedCustomer): unknown[] {
  return [name, phone, address, balance];
}

/**
 * Sure matches are made first. A likeness then counts only for a customer who
 * has no row yet, so that two people in one list may share a number or a name.
 */
export async function alreadyOnFile(
  listed: readonly ListedCustomer[],
  {customers, records, country}: CustomersOnFile,
  walk: Walk,
): Promise<Omit<SortedRows, 'customers'>> {
  const known = knownPeople<Customer>([], country);
  await walk(customers, known.add);
  const leftOut: SortedRows['leftOut'] = [];
  const heldBack: SortedRows['heldBack'] = [];
  const matchedIds = new Set<Id>();
  const hasNoRow = ({id}: Customer): boolean => !matchedIds.has(id);

  /** Returns the rows for which `find` found nobody. */
  async function match(
    rows: readonly ListedCustomer[],
    find: (row: ListedCustomer) => Customer | undefined,
  ): Promise<ListedCustomer[]> {
    const rest: ListedCustomer[] = [];
    await walk(customers.length > 0 ? rows : [], person => {
      const customer = find(person);
      if (customer) {
        matchedIds.add(customer.id);
        leftOut.push({row: person.row, reason: 'onFile', value: customer.name});
      } else rest.push(person);
    });
    return rest;
  }

  function findSame(person: ListedCustomer): Customer | undefined {
    return (
      known.find(person) ??
      (records && importedCustomer(records, rowContent(person)))
    );
  }

  function findAlike(person: ListedCustomer): Customer | undefined {
    const isRenamed = ({id, name}: Customer): boolean =>
      areNamesAlike(name, person.name) ||
      (records && importedOpening(records, id))?.amount ===
        Math.abs(person.balance);
    return (
      known.withNumber(person).filter(hasNoRow).find(isRenamed) ??
      known
        .withName(person)
        .filter(hasNoRow)
        .find(({phone}) => areNumbersAlike(phone, person.phone, country))
    );
  }

  const unsure = await match(listed, findSame);
  await walk(await match(unsure, findAlike), person => {
    // People share a landline, but a mobile is nearly always one person's.
    const owner = known.withNumber(person).find(hasNoRow);
    if (owner && mainPhone(person.phone, country)?.isMobile)
      heldBack.push({row: person.row, reason: 'sameMobile', value: owner.name});
  });
  return {leftOut, heldBack};
}
