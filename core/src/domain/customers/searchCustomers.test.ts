import {aBook} from '@ustapad/dev/builders/book';
import {aCustomer, aJob} from '@ustapad/dev/builders/records';
import {describe, expect, it} from 'vitest';

import {matchReason} from './matchReason';
import {searchCustomers} from './searchCustomers';

const oneil = aCustomer({
  name: 'Pat O’Neil',
  address: '112 Acacia Avenue',
  phone: null,
});
const customers = [
  {name: 'Halil Özcan', phone: '0532 111 22 33'},
  {name: 'Alican Er', phone: '+90 532 444 55 66'},
  {name: 'Ali Canbaz', phone: '0501 500 12 34'},
  {name: 'Ali Can', phone: '0501 234 00 15'},
  {name: 'Oya', notes: 'The key is next door with Mehmet'},
  {name: 'Ece Mehmetoğlu'},
  {name: 'Mehmet Kaya'},
  {name: 'Mehmet'},
  oneil,
  {name: 'Sam Hill', address: '12 Acacia Avenue,\nLeeds'},
  {name: 'Acacia Cafe'},
  {name: 'Gus', notes: 'Gutters are high'},
].map(fields => aCustomer({phone: null, ...fields}));
const {ledgers} = await aBook({
  customers,
  jobs: [
    aJob({customerId: oneil.id, description: 'Windows'}),
    aJob({customerId: oneil.id, description: 'Gutters cleared'}),
    aJob({
      customerId: oneil.id,
      description: 'Opening balance',
      kind: 'opening',
    }),
  ],
});
const found = search =>
  searchCustomers(
    customers.map(({id}) => ledgers.get(id)),
    search,
  );

describe('a search', () => {
  it.each([
    ['Ali Can', ['Ali Can', 'Ali Canbaz', 'Halil Özcan', 'Alican Er']],
    ['mehmet ', ['Mehmet', 'Mehmet Kaya', 'Ece Mehmetoğlu', 'Oya']],
    ['Acacia', ['Acacia Cafe', 'Pat O’Neil', 'Sam Hill']],
    ['12 acacia', ['Sam Hill', 'Pat O’Neil']],
    ['gutters', ['Gus', 'Pat O’Neil']],
  ])('for "%s" lists the best match first', (search, names) => {
    expect(found(search).map(({name}) => name)).toEqual(names);
  });

  it.each(['oneil', "o'neil", 'O Neil', 'acacia windows'])(
    'for "%s" finds Pat O’Neil',
    search => {
      expect(found(search)).toMatchObject([{name: 'Pat O’Neil'}]);
    },
  );

  it.each(['90532', '+90532', '0090532', '0532', '532'])(
    'for %s finds a number with either prefix',
    search => {
      expect(
        found(search)
          .map(({name}) => name)
          .sort(),
      ).toEqual(['Alican Er', 'Halil Özcan']);
    },
  );

  it('for 0015 finds only the number with those digits', () => {
    expect(found('0015')).toMatchObject([{name: 'Ali Can'}]);
  });

  it('does not take an opening balance for a job', () => {
    expect(found('opening')).toEqual([]);
  });
});

describe('the reason for a match', () => {
  it.each([
    ['oneil', null],
    ['sam acacia', {field: 'address', text: '12 Acacia Avenue, Leeds'}],
    ['cleared', {field: 'job', text: 'Gutters cleared'}],
    ['90532111', {field: 'phone', text: '0532 111 22 33'}],
    ['door', {field: 'notes', text: '…door with Mehmet'}],
  ])('with "%s" is %j', (search, reason) => {
    const ledger = ledgers.get(found(search)[0].id);

    expect(matchReason(ledger, search)).toEqual(reason);
  });
});
