import {renderHook} from '@ustapad/dev/client/renderHook';
import {enterCustomer} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {act} from 'react';
import {beforeEach, expect, it} from 'vitest';

import {useKeptTicks} from './useKeptTicks';
import {useWhoPaidForm} from './useWhoPaidForm';

let desk, page;

function useList() {
  const list = useWhoPaidForm('');
  useKeptTicks(list);
  return list;
}

async function openPage() {
  page = await renderHook(desk, useList);
}

beforeEach(async () => {
  desk = await (await startTeam()).addPhone();
  desk.device.setOnline(false);
  const oya = await enterCustomer(desk, {name: 'Oya'}, 4000);
  await openPage();
  await act(async () => {
    page.current.form.setValue('date', '2020-03-05');
    page.current.rowOf(desk.shown.ledgers.get(oya)).toggle();
  });
});

it('keeps the ticks and their date for a user who comes back', async () => {
  await openPage();

  await act(() => page.current.submit());

  expect([...desk.shown.records.payments.values()]).toMatchObject([
    {amount: 4000, date: '2020-03-05'},
  ]);
});

it('starts afresh after the form was reset', async () => {
  await act(async () => page.current.form.reset());

  await openPage();

  expect(page.current.hasTicks).toBe(false);
});
