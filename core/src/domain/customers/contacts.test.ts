import {aCustomer} from '@ustapad/dev/builders/records';
import {expect, it} from 'vitest';

import {customersFromContacts, markContacts} from './contacts';

const customers = [
  aCustomer({name: 'İsmail Işık', phone: '0501 234 56 78'}),
  aCustomer({name: 'Oya Kaya', phone: null}),
];
const contact = (name: string, phone: string | null = null) => ({
  sourceId: '7',
  name,
  phone,
  address: null,
});

it.each([
  ['the same number under another name', contact('Usta', '+905012345678')],
  ['the same name and no number', contact('ISMAIL  ISIK')],
  [
    'the name of a customer who has no number',
    contact('Oya Kaya', '0501 111 11 11'),
  ],
])('marks a contact with %s as on file', (_what, known) => {
  expect(markContacts([known], customers, 'TR')).toMatchObject([
    {onFile: true},
  ]);
});

it('takes a namesake with another number for someone else', () => {
  expect(
    markContacts([contact('İsmail Işık', '0501 111 11 11')], customers, 'TR'),
  ).toMatchObject([{onFile: false}]);
});

it('adds nobody who is on file, and nobody twice', () => {
  const selected = [
    contact('Oya Kaya'),
    contact('Cem', '0501 111 11 11'),
    contact('Cem iş', '5011111111'),
  ];

  expect(customersFromContacts(selected, customers, 'TR')).toMatchObject([
    {name: 'Cem', contactSourceId: '7'},
  ]);
});

it('names a contact by its number, and drops one that has neither', () => {
  expect(
    customersFromContacts(
      [contact(' ', '0501 111 11 11'), contact('')],
      [],
      'TR',
    ),
  ).toMatchObject([{name: '0501 111 11 11'}]);
});

it('cuts a long name without leaving half an emoji', () => {
  const start = 'a'.repeat(119);

  expect(
    customersFromContacts([contact(`${start}🔧`)], [], 'TR'),
  ).toMatchObject([{name: start}]);
});

it.each([
  ['a digit was corrected', {phone: '0212 555 01 03', contactSourceId: '99'}],
  ['the number was changed', {phone: '0501 111 11 11'}],
  ['the customer was renamed', {name: 'Kaya Market'}],
  [
    'a new number and a longer name',
    {name: 'Ali Kaya Usta', phone: '0501 111 11 11'},
  ],
  [
    'a new name and a corrected digit',
    {name: 'Market', phone: '0212 555 01 03'},
  ],
])('still marks a contact as on file after %s', (_what, changes) => {
  const ali = contact('Ali Kaya', '0212 555 01 02');
  const customer = aCustomer({...ali, contactSourceId: '7', ...changes});

  expect(markContacts([ali], [customer], 'TR')).toMatchObject([{onFile: true}]);
});

it('is not misled by the id of a contact on another phone', () => {
  const customer = aCustomer({name: 'Oya', contactSourceId: '7'});

  expect(markContacts([contact('Cem')], [customer], 'TR')).toMatchObject([
    {onFile: false},
  ]);
});

it('adds both people who share a landline', () => {
  const couple = [
    contact('Ali Kaya', '0212 555 01 02'),
    contact('Ece Kaya', '0212 555 01 02'),
  ];

  expect(customersFromContacts(couple, [], 'TR')).toHaveLength(2);
});
