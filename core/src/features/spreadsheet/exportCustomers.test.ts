import {aBook} from '@ustapad/dev/builders/book';
import {
  aCustomer,
  aGroup,
  aJob,
  aPayment,
  aTag,
  someSettings,
} from '@ustapad/dev/builders/records';
import {previewOf} from '@ustapad/dev/builders/spreadsheets';
import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {LIMITS} from '../../domain/records/limits';
import {LANGUAGES, type Language} from '../../domain/records/records';
import {exportCustomers} from './exportCustomers';
import type {ListedCustomer} from './rows/outcome';

async function csvOf(language: Language, ...people: Partial<ListedCustomer>[]) {
  const records = people.map(({group, tags = [], balance = 0, ...details}) => {
    const labels = {
      groups: group ? [aGroup({name: group})] : [],
      tags: tags.map(name => aTag({name})),
    };
    const customer = aCustomer({
      ...details,
      id: crypto.randomUUID(),
      groupId: labels.groups[0]?.id ?? null,
      tagIds: labels.tags.map(tag => tag.id),
    });
    return {
      ...labels,
      customer,
      job: aJob({customerId: customer.id, amount: Math.max(balance, 0)}),
      payment: aPayment({
        customerId: customer.id,
        amount: Math.max(-balance, 0),
      }),
    };
  });
  const book = await aBook({
    customers: records.map(({customer}) => customer),
    groups: records.flatMap(({groups}) => groups),
    tags: records.flatMap(({tags}) => tags),
    jobs: records.map(({job}) => job),
    payments: records.map(({payment}) => payment),
  });
  return exportCustomers({...book, settings: someSettings({language})}).text;
}

const OYA = {
  name: 'Oya Işık',
  phone: '0501 234 56 02',
  address: 'Moda',
  group: 'Site',
  tags: ['VIP', 'Kombi'],
  balance: 125_050,
};

it('writes English with a BOM, commas and a decimal point', async () => {
  expect(await csvOf('en', OYA)).toBe(
    '\ufeffName,Phone,Address,Group,Tags,Balance\r\nOya Işık,0501 234 56 02,Moda,Site,"VIP, Kombi",1250.50\r\n',
  );
});

it('writes Turkish with semicolons and a decimal comma', async () => {
  expect(await csvOf('tr', OYA)).toBe(
    '\ufeffAd;Telefon;Adres;Grup;Etiketler;Bakiye\r\nOya Işık;0501 234 56 02;Moda;Site;"VIP, Kombi";1250,50\r\n',
  );
});

it('writes a credit as a plain negative number', async () => {
  expect(await csvOf('tr', {balance: -1250})).toContain(';-12,50\r\n');
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+\n1'])(
  'keeps the address %j as text',
  async address => {
    expect(await csvOf('en', {address})).toContain(`'${address}`);
  },
);

it.each(['05012345602', '+90 501 234 56 02'])(
  'keeps the phone %s as text',
  async phone => {
    expect(await csvOf('en', {phone})).toContain(`,'${phone},`);
  },
);

describe.each(LANGUAGES)('read back in %s', language => {
  it('keeps two customers who share a name', async () => {
    const csv = await csvOf(
      language,
      {name: 'Ali', balance: 100},
      {name: 'Ali', balance: 200},
    );

    expect(await previewOf(csv)).toMatchObject({owed: 300, heldBack: []});
  });

  it('keeps a customer whose name sounds like a total', async () => {
    const csv = await csvOf(language, {name: 'Ankara Total', balance: 100});

    expect(await previewOf(csv)).toMatchObject({owed: 100, leftOut: []});
  });

  it('gives the same customer, whatever their text holds', async () => {
    const text = fc
      .string({unit: fc.constantFrom(...'aİş09 ,;|"\'=+-@.'), maxLength: 12})
      .map(typed => typed.trim().replace(/ +/g, ' '))
      .filter(Boolean);
    const person = fc.record({
      name: text,
      phone: fc.option(text),
      address: fc.option(text),
      group: fc.option(text),
      tags: fc.array(text, {maxLength: 3}),
      balance: fc.integer({min: -LIMITS.amount, max: LIMITS.amount}),
    });

    await fc.assert(
      fc.asyncProperty(person, async written => {
        const {customers} = await previewOf(await csvOf(language, written));

        expect(customers).toMatchObject([written]);
      }),
      {seed: 5, numRuns: 300},
    );
  });
});
