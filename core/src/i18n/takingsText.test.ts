import {
  enterCustomer,
  enterJob,
  enterPayment,
} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {beforeEach, expect, it} from 'vitest';

import {deleteRecord} from '../data/actions/deletion/deletion';
import {savePayment} from '../data/actions/ledger/entries';
import {formatterFor} from './format';
import {translatorFor} from './i18n';
import {describeTakings} from './takingsText';

const date = '2026-03-10';
const format = formatterFor({language: 'en', country: 'US', currency: '$'});

let van, customerId, paymentId;
beforeEach(async () => {
  van = await (await startTeam()).addPhone({deviceName: 'Van'});
  customerId = await enterCustomer(van);
  await enterJob(van, {customerId, date, amount: 50_000});
  paymentId = await enterPayment(van, {customerId, date, amount: 10_000});
});

const takings = (day = date) =>
  describeTakings(day, van.shown, translatorFor('en'), format);

it('names no device when one took everything', () => {
  expect(takings()).toEqual({
    totals: ['Billed: $500.00', 'Collected: $100.00'],
    parts: [],
  });
});

it('gives each device its total when there are two', async () => {
  await van.account.db.deviceName.rename('Office');

  await enterPayment(van, {customerId, date, amount: 15_000});

  expect(takings().parts).toEqual(['Office: $150.00', 'Van: $100.00']);
});

it('follows a correction', async () => {
  const payment = van.shown.records.payments.get(paymentId);

  await savePayment(van.account.db, paymentId, {...payment, amount: 8000});

  expect(takings().totals).toContain('Collected: $80.00');
});

it('follows a deletion', async () => {
  await deleteRecord(van.account.db, 'payments', paymentId);

  expect(takings().totals).toContain('Collected: $0.00');
});

it('has no totals for a day without money', () => {
  expect(takings('2026-03-11').totals).toEqual([]);
});
