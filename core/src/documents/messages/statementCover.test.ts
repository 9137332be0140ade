import {aCustomer, aLedger, someSettings} from '@ustapad/dev/builders/records';
import {expect, it} from 'vitest';

import {statementCover} from './statementCover';

const ledger = aLedger({
  customer: aCustomer({name: 'Oya', email: 'oya@example.com'}),
});

it('has a recipient, a subject and a covering line', () => {
  expect(
    statementCover(ledger, null, someSettings({businessName: 'Güneş'})),
  ).toEqual({
    to: 'oya@example.com',
    subject: 'Account statement – Güneş',
    text: 'Hello Oya, your account statement is attached.\nGüneş',
  });
});

it('names the period, in the account’s language', () => {
  const period = {from: '2027-02-01', to: '2027-02-28'};

  const {text} = statementCover(ledger, period, someSettings({language: 'tr'}));

  expect(text).toBe(
    'Merhaba Oya, 1 Şub 2027 – 28 Şub 2027 dönemine ait hesap ekstreniz ektedir.',
  );
});
