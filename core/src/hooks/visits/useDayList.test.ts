import {renderHook} from '@ustapad/dev/client/renderHook';
import {
  balanceOn,
  enterCustomer,
  enterPayment,
} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {randomUUID} from 'node:crypto';
import {act} from 'react';
import {beforeEach, expect, it} from 'vitest';

import {saveCustomer} from '../../data/actions/customers/customers';
import {saveRegularJob} from '../../data/actions/visits/regularJobs';
import {addDays, instantAt} from '../../domain/values/days';
import {dayList} from '../../domain/visits/dayList';
import {useDayList} from './useDayList';
import {useStopOrder} from './useStopOrder';

let van, today, list, ali, oya, can;

async function enterRegular(name, time) {
  const customerId = await enterCustomer(van, {name});
  await saveRegularJob(van.account.db, randomUUID(), {
    customerId,
    description: 'Windows',
    price: 1500,
    every: 1,
    unit: 'weeks',
    time,
    note: null,
    status: 'active',
    nextDay: today,
  });
  return customerId;
}

beforeEach(async () => {
  van = await (await startTeam()).addPhone();
  van.device.setOnline(false);
  today = van.shown.today;
  ali = await enterRegular('Ali', '09:00');
  oya = await enterRegular('Oya', '10:00');
  can = await enterRegular('Can', null);
  list = await renderHook(van, () => useDayList(today, () => {}));
});

const firstRow = () => list.current.rowOf(list.current.stops[0]);
const tap = outcome =>
  act(() =>
    firstRow()
      .actions.find(action => action.outcome === outcome)
      .run(),
  );
const listedOn = day =>
  dayList(van.shown, day).map(({visit}) => visit.customerId);

it('takes the payment by the customer’s last method, and says so', async () => {
  await act(() => enterPayment(van, {customerId: ali, method: 'card'}));

  await tap('paid');

  expect(firstRow().text.outcome.label).toBe('Paid · Card');
});

it('bills nothing for a skipped visit', async () => {
  await tap('skipped');

  expect(balanceOn(van, ali)).toBe(0);
});

it('keeps a missed one-off visit when the customer’s regular job is done', async () => {
  const nextAppointmentAt = instantAt(addDays(today, -1), '12:00');
  await act(() =>
    saveCustomer(van.account.db, ali, {name: 'Ali', nextAppointmentAt}),
  );
  const [done] = list.current.rowOf(list.current.stops[1]).actions;

  await act(done.run);

  expect(list.current.totals).toMatchObject({missed: 1, done: 1});
});

it('brings moved visits back on undo', async () => {
  const move = list.current.move(list.current.openStops, addDays(today, 1));
  await act(move.run);
  expect(listedOn(today)).toEqual([]);

  await act(move.undo);

  expect(listedOn(today)).toEqual([ali, oya, can]);
});

it('puts the stop that was picked in the place that is chosen next', async () => {
  const order = await renderHook(van, () => useStopOrder(list.current.stops));

  await act(() => order.current.choose(ali));
  await act(() => order.current.choose(can));

  expect(listedOn(today)).toEqual([oya, can, ali]);
});
