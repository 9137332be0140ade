export interface DeviceContact {
  /** The contact's id in this phone's address book. It differs on other phones. */
  sourceId: string;
  /** Never empty. */
  name: string;
  phone: string | null;
  address: string | null;
}

export type ContactsResult =
  {status: 'granted'; contacts: DeviceContact[]} | {status: 'denied'};

export interface Contacts {
  /** True if `list` would ask in a system dialog that does not say what the contacts are for. */
  needsDisclosure(): Promise<boolean>;
  /** Asks for permission if it is needed, then lists them in no set order. */
  list(): Promise<ContactsResult>;
}
