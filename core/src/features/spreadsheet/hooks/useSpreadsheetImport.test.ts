import {aWorkbook} from '@ustapad/dev/builders/spreadsheets';
import {renderHook} from '@ustapad/dev/client/renderHook';
import {goOffline, namesOn} from '@ustapad/dev/client/testEntries';
import type {TestPhone} from '@ustapad/dev/client/TestPhone';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {act} from 'react';
import {beforeEach, expect, it} from 'vitest';

import {addCustomers} from '../../../data/actions/customers/customers';
import {letScreenRedraw} from '../../../data/scheduling';
import {useSpreadsheetImport, type ImportFlow} from './useSpreadsheetImport';

let phone: TestPhone;
let flow: {current: ImportFlow};

beforeEach(async () => {
  phone = await (await startTeam()).addPhone();
  goOffline(phone);
  flow = await renderHook(phone, useSpreadsheetImport);
});

const paste = (text: string) => act(() => flow.current.paste(text));
const review = () => flow.current.review!;

it('previews a list with its total, saving nothing', async () => {
  await paste('Müşteri\tBorç\nOya\t450\nCan\t-50');

  expect(review().preview?.total).toBe(40_000);
  expect(namesOn(phone)).toEqual([]);
});

it('imports once on a double tap, offline too', async () => {
  await paste('Ad\tBorç\nOya\t450');

  await act(() => Promise.all([flow.current.start(), flow.current.start()]));

  expect(flow.current.result?.title).toBe('1 customer added');
  expect(namesOn(phone)).toEqual(['Oya']);
});

it('offers both readings of 1.250 before it can import', async () => {
  await paste('Ad\tBorç\nOya\t1.250');

  expect(flow.current.canImport).toBe(false);
  expect(review().decimalMark?.choices).toEqual([
    {value: 'en', label: 'Decimals: 1.25'},
    {value: 'tr', label: 'Thousands: 1250'},
  ]);
});

it('follows the answer about the decimal mark', async () => {
  await paste('Ad\tBorç\nOya\t1.250');

  await act(async () => review().decimalMark!.choose('tr'));

  expect(review().preview?.total).toBe(125_000);
});

it('follows a corrected column', async () => {
  await paste('Ad\tTutar\tVerdiği\nOya\t500\t120');

  await act(async () => review().columns[2]!.choose('paid'));

  expect(review().preview?.total).toBe(38_000);
});

it('follows a corrected header row', async () => {
  await paste('Kunde\tSaldo\nOya\t500');

  await act(async () => review().headerRow.choose(0));
  await act(async () => review().columns[1]!.choose('balance'));

  expect(review().preview).toMatchObject({total: 50_000, heldBack: []});
});

it('follows the chosen sheet', async () => {
  await act(() =>
    flow.current.open(aWorkbook({Eski: [['Oya', 5]], Yeni: [['Can', 7]]})),
  );

  await act(async () => review().sheet!.choose(1));

  expect(review().preview?.customers).toMatchObject([{name: 'Can'}]);
});

it('imports nothing between a correction and its preview', async () => {
  await paste('Ad\tBorç\nOya\t450');

  act(() => review().columns[1]!.choose('credit'));
  await act(flow.current.start);

  expect(namesOn(phone)).toEqual([]);
});

it('follows the later of two quick corrections to a long list', async () => {
  const rows = Array.from({length: 1000}, (_, row) => `Oya ${row}\t450`);
  await paste(['Ad\tBorç', ...rows].join('\n'));
  while (!flow.current.canImport) await act(letScreenRedraw);

  act(() => review().columns[1]!.choose('credit'));
  act(() => review().columns[0]!.choose('ignored'));
  await act(letScreenRedraw);

  expect(review()).toMatchObject({preview: null, progress: null});
});

it('leaves out a customer who is added while the preview is open', async () => {
  await paste('Ad\nOya\nCan');

  await act(() => addCustomers(phone.account.db, [{name: 'Oya'}]));

  expect(review().preview?.customers).toMatchObject([{name: 'Can'}]);
});

it('names the limit for a file that is too large', async () => {
  await act(() => flow.current.open('tooLarge'));

  expect(flow.current.failure).toContain('10 MB');
});

it('offers undo on a later visit', async () => {
  await paste('Ad\nOya\nCan');
  await act(() => flow.current.start());

  const later = await renderHook(phone, useSpreadsheetImport);

  expect(later.current.undoable).toBe(2);
});

it('undoes an import once', async () => {
  await paste('Ad\nOya');
  await act(() => flow.current.start());

  await act(() => flow.current.undo());

  expect(namesOn(phone)).toEqual([]);
  expect(flow.current.undoable).toBe(0);
});
