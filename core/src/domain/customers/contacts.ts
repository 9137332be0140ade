import {mainPhone} from '../phones/splitPhones';
import {LIMITS} from '../records/limits';
import type {Customer, FieldsOf} from '../records/records';
import {cutText} from '../values/text';
import {BLANK_CUSTOMER} from './blankCustomer';
import {knownPeople, type KnownPeople, type Person} from './knownPeople';
import {areNamesAlike, areNumbersAlike} from './likeness';
import {searchTextOf} from './matching';

const SOURCE_ID_LENGTH = 200;

export interface DeviceContact {
  /** The contact's id in the address book. Another phone gives the same contact another id. */
  sourceId: string;
  name: string;
  phone: string | null;
  address: string | null;
}

export interface MarkedContact extends DeviceContact {
  onFile: boolean;
  /** For `createMatcher`. */
  searchText: string;
}

function fitted(contact: DeviceContact): DeviceContact {
  const phone = cutText(contact.phone ?? '', LIMITS.phone);
  return {
    sourceId: contact.sourceId,
    name: cutText(contact.name, LIMITS.customerName) || phone,
    phone: phone || null,
    address: cutText(contact.address ?? '', LIMITS.address) || null,
  };
}

/** A contact with no name goes by its number. One with neither is left out. */
function usable(contacts: readonly DeviceContact[]): DeviceContact[] {
  return contacts.map(fitted).filter(contact => contact.name !== '');
}

/** A mobile is one person's under any name, while people share a landline. */
function findContact<Known extends Person>(
  known: KnownPeople<Known>,
  contact: Person,
  country: string,
): Known | undefined {
  return (
    known.find(contact) ??
    known
      .withNumber(contact)
      .find(
        ({name}) =>
          areNamesAlike(name, contact.name) ||
          mainPhone(contact.phone, country)?.isMobile,
      )
  );
}

/** `wasAdded` says whether a contact, as it reads now, once became a customer. */
export function markContacts(
  contacts: readonly DeviceContact[],
  customers: readonly Customer[],
  country: string,
  wasAdded: (contact: DeviceContact) => boolean = () => false,
): MarkedContact[] {
  const known = knownPeople(customers, country);
  const people = usable(contacts);
  const found = people.map(contact => findContact(known, contact, country));
  const matched = new Set(found);
  const unmatchedBySource = new Map(
    customers
      .filter(customer => !matched.has(customer))
      .map(customer => [customer.contactSourceId, customer]),
  );

  /** Another phone may give the same id to someone else, so the name or the number must agree too. */
  function wasCorrected(contact: DeviceContact): boolean {
    const cameFromIt = (customer: Customer): boolean =>
      customer.contactSourceId === contact.sourceId;
    const hadASlip = (customer: Customer): boolean =>
      !matched.has(customer) &&
      areNumbersAlike(customer.phone, contact.phone, country);
    const namesakes = known.withName(contact);
    return (
      [...namesakes, ...known.withNumber(contact)].some(cameFromIt) ||
      namesakes.some(hadASlip)
    );
  }

  /** The name and the number were both changed, in the book or in the address book. */
  function wasRewritten(contact: DeviceContact): boolean {
    const customer = unmatchedBySource.get(contact.sourceId);
    return (
      customer !== undefined &&
      (areNamesAlike(customer.name, contact.name) ||
        areNumbersAlike(customer.phone, contact.phone, country) ||
        wasAdded(contact))
    );
  }

  return people.map((contact, index) => ({
    ...contact,
    onFile:
      found[index] !== undefined ||
      wasCorrected(contact) ||
      wasRewritten(contact),
    searchText: searchTextOf({name: contact.name, phone: contact.phone}),
  }));
}

/** The customers to add: nobody who is on file, and nobody twice. */
export function customersFromContacts(
  contacts: readonly DeviceContact[],
  customers: readonly Customer[],
  country: string,
): FieldsOf<'customers'>[] {
  const known = knownPeople<Person>(customers, country);
  const added: FieldsOf<'customers'>[] = [];
  for (const {sourceId, ...person} of usable(contacts)) {
    if (findContact(known, person, country)) continue;
    known.add(person);
    added.push({
      ...BLANK_CUSTOMER,
      ...person,
      contactSourceId: cutText(sourceId, SOURCE_ID_LENGTH),
    });
  }
  return added;
}
