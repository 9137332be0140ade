import type {Contacts, DeviceContact} from '@services/contacts';

export interface StandInContacts extends Contacts {
  addressBook: DeviceContact[];
  isAllowed: boolean;
}

export function createStandInContacts(
  addressBook: DeviceContact[],
): StandInContacts {
  const standIn: StandInContacts = {
    addressBook,
    isAllowed: true,
    async list() {
      if (!standIn.isAllowed) return {status: 'denied'};
      return {status: 'granted', contacts: [...standIn.addressBook]};
    },
  };
  return standIn;
}
