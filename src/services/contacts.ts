import type {DeviceContact} from '@ustapad/core/domain/customers/contacts';

export type {DeviceContact};

type ContactsResult =
  {status: 'granted'; contacts: DeviceContact[]} | {status: 'denied'};

export interface Contacts {
  /** True if `list` would ask in a system dialog that does not say what the contacts are for. */
  needsDisclosure(): Promise<boolean>;
  /** Asks for permission if it is needed, then lists those that have a name, in no set order. */
  list(): Promise<ContactsResult>;
}
