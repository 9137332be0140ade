import {LIMITS} from '../records/limits';
import type {Customer, FieldsOf} from '../records/records';
import {cutText} from '../values/text';
import {knownPeople} from './knownPeople';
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

export function markContacts(
  contacts: readonly DeviceContact[],
  customers: readonly Customer[],
  country: string,
): MarkedContact[] {
  const known = knownPeople(customers, country);
  return usable(contacts).map(contact => ({
    ...contact,
    onFile: known.has(contact),
    searchText: searchTextOf({name: contact.name, phone: contact.phone}),
  }));
}

/** The customers to add: nobody who is on file, and nobody twice. */
export function customersFromContacts(
  contacts: readonly DeviceContact[],
  customers: readonly Customer[],
  country: string,
): FieldsOf<'customers'>[] {
  const known = knownPeople(customers, country);
  const added: FieldsOf<'customers'>[] = [];
  for (const {sourceId, ...person} of usable(contacts)) {
    if (known.has(person)) continue;
    known.add(person);
    added.push({
      ...person,
      notes: null,
      groupId: null,
      tagIds: [],
      nextAppointmentAt: null,
      appointmentPurpose: null,
      stopOrder: null,
      contactSourceId: cutText(sourceId, SOURCE_ID_LENGTH),
      email: null,
      lastChannel: null,
    });
  }
  return added;
}
