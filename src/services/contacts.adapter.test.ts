import {PermissionsAndroid, Platform} from 'react-native';
import AddressBook from 'react-native-contacts';

import {contacts} from './contacts.adapter';

jest.mock('react-native-contacts', () => ({
  requestPermission: jest.fn(),
  getAllWithoutPhotos: jest.fn(),
}));

const addressBook = jest.mocked(AddressBook);

async function read(entry) {
  addressBook.getAllWithoutPhotos.mockResolvedValue([
    {recordID: '7', phoneNumbers: [], postalAddresses: [], ...entry},
  ]);
  return (await contacts.list()).contacts[0];
}

beforeEach(() => {
  jest.restoreAllMocks();
  addressBook.getAllWithoutPhotos.mockReset();
  addressBook.requestPermission.mockResolvedValue('authorized');
});

it.each(['denied', 'never_ask_again'])(
  'reads nothing when Android answers %s',
  async answer => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(answer);

    expect(await contacts.list()).toEqual({status: 'denied'});
    expect(addressBook.getAllWithoutPhotos).not.toHaveBeenCalled();
  },
);

it.each([
  ['android', false, true],
  ['android', true, false],
  ['ios', false, false],
])(
  'on %s, with permission %s, needs a disclosure: %s',
  async (system, isAllowed, isNeeded) => {
    jest.replaceProperty(Platform, 'OS', system);
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isAllowed);

    expect(await contacts.needsDisclosure()).toBe(isNeeded);
  },
);

it('reports a refusal on iOS as a result', async () => {
  addressBook.requestPermission.mockResolvedValue('denied');

  expect(await contacts.list()).toEqual({status: 'denied'});
});

it('lists the chosen contacts when iOS gives limited access', async () => {
  addressBook.requestPermission.mockResolvedValue('limited');

  expect(await read({givenName: 'Ali'})).toEqual({
    sourceId: '7',
    name: 'Ali',
    phone: null,
    address: null,
  });
});

it.each([
  [{displayName: 'Dr. Ali Can', givenName: 'Ali'}, 'Dr. Ali Can'],
  [{givenName: 'Ali', middleName: '', familyName: 'Can'}, 'Ali Can'],
  [{givenName: '', company: 'Can Tesisat'}, 'Can Tesisat'],
  [{displayName: null, phoneNumbers: [{label: null, number: '112'}]}, '112'],
])('names %j as %s', async (entry, name) => {
  expect(await read(entry)).toMatchObject({name});
});

it('leaves out a contact with neither a name nor a number', async () => {
  expect(await read({displayName: null, company: null})).toBeUndefined();
});

it.each(['mobile', 'cep'])('prefers the number labelled %s', async label => {
  const phoneNumbers = [
    {label: 'home', number: '0212 123 45 67'},
    {label, number: '0501 234 56 78'},
  ];

  expect(await read({givenName: 'Ali', phoneNumbers})).toMatchObject({
    phone: '0501 234 56 78',
  });
});

it.each([
  {formattedAddress: 'Gül Sk. 3\n34710 Kadıköy\nİstanbul'},
  {street: 'Gül Sk. 3', postCode: '34710', city: 'Kadıköy', state: 'İstanbul'},
])('puts the address %j on one line', async address => {
  expect(
    await read({givenName: 'Ali', postalAddresses: [address]}),
  ).toMatchObject({address: 'Gül Sk. 3, 34710 Kadıköy, İstanbul'});
});
