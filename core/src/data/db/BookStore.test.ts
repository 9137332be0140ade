import {enterCustomer} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {beforeEach, expect, it} from 'vitest';

let phone, before;
beforeEach(async () => {
  phone = await (await startTeam()).addPhone();
  before = phone.shown;
  await enterCustomer(phone, {name: 'Ayşe'}, 30_000);
});

it('leaves an earlier book as it was', () => {
  expect([...before.records.jobs, ...before.ledgers]).toEqual([]);
});

it('gives new maps where a save changed something, so that views redraw', () => {
  expect(phone.shown.records.jobs).not.toBe(before.records.jobs);
  expect(phone.shown.ledgers).not.toBe(before.ledgers);
});

it('keeps the maps that a save did not touch', () => {
  expect(phone.shown.records.payments).toBe(before.records.payments);
});
