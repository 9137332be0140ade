import type {Contacts, DeviceContact} from '@services/contacts';

export interface StandInContacts extends Contacts {
  addressBook: DeviceContact[];
  isAllowed: boolean;
  /** As on Android before its dialog has been shown. */
  isYetToAsk: boolean;
}

export function createStandInContacts(
  addressBook: DeviceContact[],
): StandInContacts {
  const standIn: StandInContacts = {
    addressBook,
    isAllowed: true,
    isYetToAsk: false,
    needsDisclosure: async () => standIn.isYetToAsk,
    async list() {
      standIn.isYetToAsk = false;
      if (!standIn.isAllowed) return {status: 'denied'};
      return {status: 'granted', contacts: [...standIn.addressBook]};
    },
  };
  return standIn;
}
