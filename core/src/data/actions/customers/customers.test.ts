import {startTeam} from '@ustapad/dev/client/testTeam';
import {expect, it} from 'vitest';

import {
  customersFromContacts,
  markContacts,
} from '../../../domain/customers/contacts';
import {addCustomers, saveCustomer, wasAdded} from './customers';

it('knows a contact again after both their name and number were changed in the book', async () => {
  const phone = await (await startTeam()).addPhone();
  const {db} = phone.account;
  const {country} = phone.shown.settings;
  const contacts = [
    {
      sourceId: '7',
      name: 'Boiler man',
      phone: '+90 501 234 56 78',
      address: null,
    },
  ];
  const [id] = await addCustomers(
    db,
    customersFromContacts(contacts, [], country),
  );

  await saveCustomer(db, id, {name: 'Ali Kaya', phone: '+90 532 111 22 33'});

  const {customers, records} = phone.shown;
  expect(
    markContacts(contacts, customers, country, contact =>
      wasAdded(records, contact, country),
    ),
  ).toMatchObject([{onFile: true}]);
});
