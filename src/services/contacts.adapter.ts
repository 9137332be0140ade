import {PermissionsAndroid, Platform} from 'react-native';
import AddressBook, {
  type Contact,
  type PostalAddress,
} from 'react-native-contacts';

import type {Contacts, DeviceContact} from './contacts';

/** Both systems translate the labels. Where none matches, the first number is taken. */
const MOBILE_LABEL = /mobil|iphone|cep/i;

export const contacts: Contacts = {
  // iOS shows our reason, from Info.plist, in its own dialog.
  needsDisclosure: async () =>
    Platform.OS === 'android' &&
    !(await PermissionsAndroid.check(
      PermissionsAndroid.PERMISSIONS.READ_CONTACTS,
    )),

  async list() {
    // Reading without permission crashes the app on Android.
    if (!(await askPermission())) return {status: 'denied'};
    const entries = await AddressBook.getAllWithoutPhotos();
    return {
      status: 'granted',
      contacts: entries.map(toDeviceContact).filter(({name}) => name !== ''),
    };
  },
};

async function askPermission(): Promise<boolean> {
  if (Platform.OS === 'android') {
    const {PERMISSIONS, RESULTS} = PermissionsAndroid;
    const answer = await PermissionsAndroid.request(PERMISSIONS.READ_CONTACTS);
    return answer === RESULTS.GRANTED;
  }
  // Not `checkPermission`, which can go unanswered from iOS 18 on.
  const answer = await AddressBook.requestPermission();
  return answer === 'authorized' || answer === 'limited';
}

function toDeviceContact(contact: Contact): DeviceContact {
  const phone = phoneOf(contact);
  const [address] = contact.postalAddresses;
  return {
    sourceId: contact.recordID,
    name: nameOf(contact) || phone,
    phone: phone || null,
    address: (address && addressLine(address)) || null,
  };
}

// `displayName` and `formattedAddress` exist only on Android.
function nameOf(contact: Contact): string {
  const {displayName, givenName, middleName, familyName, company} = contact;
  return (
    displayName?.trim() ||
    joined([givenName, middleName, familyName], ' ') ||
    company?.trim() ||
    ''
  );
}

function addressLine(address: PostalAddress): string {
  const {formattedAddress, street, postCode, city, state} = address;
  const text =
    formattedAddress ||
    joined([street, joined([postCode, city], ' '), state], '\n');
  return joined(text.split('\n'), ', ');
}

/** A mobile number if there is one, since that is where WhatsApp is. */
function phoneOf({phoneNumbers}: Contact): string {
  const mobile = phoneNumbers.find(({label}) => MOBILE_LABEL.test(label));
  return (mobile ?? phoneNumbers[0])?.number.trim() ?? '';
}

function joined(
  parts: (string | null | undefined)[],
  separator: string,
): string {
  return parts
    .map(part => part?.trim())
    .filter(Boolean)
    .join(separator);
}
