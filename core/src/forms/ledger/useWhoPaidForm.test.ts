import {renderHook} from '@ustapad/dev/client/renderHook';
import {
  balanceOn,
  enterCustomer,
  enterJob,
  enterPayment,
  syncAll,
} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {act} from 'react';
import {beforeEach, expect, it} from 'vitest';

import {deleteRecord} from '../../data/actions/deletion/deletion';
import {useWhoPaidForm} from './useWhoPaidForm';

let team, van, list, ali, oya;

beforeEach(async () => {
  team = await startTeam();
  van = await team.addPhone();
  van.device.setOnline(false);
  oya = await enterCustomer(van, {name: 'Oya'}, 4000);
  ali = await enterCustomer(van, {name: 'Ali'}, 1500);
  await enterCustomer(van, {name: 'Settled'});
  await enterCustomer(van, {name: 'In credit'}, -500);
  list = await renderHook(van, () => useWhoPaidForm(''));
});

const row = customerId => list.current.rowOf(van.shown.ledgers.get(customerId));
const tap = customerId => act(async () => row(customerId).toggle());
const save = () => act(() => list.current.submit());
const payments = () =>
  [...van.shown.records.payments.values()].filter(
    ({kind}) => kind === 'payment',
  );

it('lists only those who owe', () => {
  expect(list.current.debtors.map(({customer}) => customer.name)).toEqual([
    'Ali',
    'Oya',
  ]);
});

it('saves a bank transfer for each tick, all on the one date', async () => {
  await act(async () => list.current.form.setValue('date', '2020-03-05'));
  await tap(ali);
  await tap(oya);

  await save();

  expect(payments()).toMatchObject([
    {
      customerId: ali,
      amount: 1500,
      date: '2020-03-05',
      method: 'bank_transfer',
    },
    {
      customerId: oya,
      amount: 4000,
      date: '2020-03-05',
      method: 'bank_transfer',
    },
  ]);
});

it('takes a tick away on a second tap', async () => {
  await tap(ali);
  await tap(oya);

  await tap(ali);

  expect(list.current.saveLabel).toBe('Save 1 payment · $40.00');
});

it('takes a part of what is owed', async () => {
  await act(async () => row(oya).setAmount(2500));

  await save();

  expect(balanceOn(van, oya)).toBe(1500);
});

it('undoes them all at once', async () => {
  await tap(ali);
  await tap(oya);
  await save();

  await act(() => list.current.undo());

  expect(van.shown.totals.owed).toBe(5500);
});

it('saves once when it is saved twice', async () => {
  await act(async () => row(oya).setAmount(100));

  await save();
  await save();

  expect(payments()).toHaveLength(1);
});

it('refuses a day to come', async () => {
  await act(async () => list.current.form.setValue('date', '2099-03-05'));
  await tap(ali);

  await save();

  expect(payments()).toEqual([]);
});

it('keeps the ticked amount when a new job arrives', async () => {
  await tap(ali);
  await act(() => enterJob(van, {customerId: ali, amount: 9000}));

  await save();

  expect(balanceOn(van, ali)).toBe(9000);
});

it('drops a tick when the office enters the same payment', async () => {
  const office = await team.addPhone();
  await act(() => syncAll(van, office));
  await tap(ali);
  await act(async () => {
    await enterPayment(office, {customerId: ali, amount: 1500});
    await syncAll(office, van);
  });

  await save();

  expect(balanceOn(van, ali)).toBe(0);
});

it('pays nothing for a customer deleted since the tick', async () => {
  await tap(ali);
  await act(() => deleteRecord(van.account.db, 'customers', ali));

  await save();

  expect(payments()).toEqual([]);
});
