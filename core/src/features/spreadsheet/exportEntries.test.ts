import {aBook} from '@ustapad/dev/builders/book';
import {
  aCustomer,
  aJob,
  aPayment,
  someSettings,
} from '@ustapad/dev/builders/records';
import Papa from 'papaparse';
import {expect, it} from 'vitest';

import {periodReport} from '../../domain/reports/reports';
import {exportEntries} from './exportEntries';

const customer = aCustomer({name: 'Oya'});
const customerId = customer.id;
const march = {from: '2027-03-01', to: '2027-03-31'};
const tap = aJob({
  customerId,
  date: '2027-03-02',
  description: 'Tap',
  amount: 125_050,
});

function bookWith(records) {
  return aBook({customers: [customer], settings: [someSettings()], ...records});
}

const linesOf = ({text}) => text.trim().split('\r\n');

it('lists the period’s jobs and payments, oldest first', async () => {
  const book = await bookWith({
    jobs: [tap, aJob({customerId, date: '2027-02-28'})],
    payments: [
      aPayment({customerId, date: '2027-03-03', jobId: tap.id, receiptNo: 7}),
    ],
  });

  expect(linesOf(await exportEntries(book, march))).toEqual([
    'Date,Customer,Type,Description,Method,Receipt no.,Billed,Collected,Other balance change',
    '2027-03-02,Oya,Job,Tap,,,1250.50,,',
    '2027-03-03,Oya,Payment,Tap,Cash,7,,200.00,',
  ]);
});

it('adds up to the report, whatever else moved the balance', async () => {
  const entry = {customerId, date: '2027-03-04'};
  const book = await bookWith({
    jobs: [
      tap,
      aJob({...entry, kind: 'opening'}),
      aJob({...entry, kind: 'refund', amount: 3000}),
    ],
    payments: ['payment', 'opening', 'write_off'].map(kind =>
      aPayment({...entry, kind}),
    ),
  });

  const {data} = Papa.parse((await exportEntries(book, march)).text.trim(), {
    header: true,
  });

  const sum = column =>
    data.reduce((total, row) => total + row[column] * 100, 0);
  expect(periodReport(book, march)).toMatchObject({
    billed: sum('Billed'),
    collected: sum('Collected'),
  });
});

it('writes a Turkish book as Turkish Excel expects, with its period in the name', async () => {
  const book = await bookWith({
    jobs: [tap],
    settings: [someSettings({language: 'tr'})],
  });

  expect(await exportEntries(book, march)).toMatchObject({
    name: 'isler-ve-odemeler-2027-03-01-2027-03-31.csv',
    text: expect.stringMatching(/^\ufeffTarih;.*Oya;İş;Tap;;;1250,50;;/s),
  });
});

it('keeps a description from running as a formula', async () => {
  const book = await bookWith({jobs: [{...tap, description: '=1+1'}]});

  expect((await exportEntries(book, march)).text).toContain(",'=1+1,");
});
