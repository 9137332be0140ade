import {enterCustomer} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {expect, it} from 'vitest';

import {copyStoredBook} from './copyStoredBook';

const logOf = phone => phone.client.errorLog.toText();

async function phoneWithDamagedBook() {
  const {addPhone, restart} = await startTeam();
  const phone = await addPhone();
  phone.device.setOnline(false);
  await enterCustomer(phone, {name: 'Cem'});
  phone.device.disk.entries.set(`${phone.account.id}/book/jobs/1`, '{"broken');
  return restart(phone);
}

it('records a TypeError in sync', async () => {
  const phone = await (await startTeam()).addPhone();
  phone.device.platform.gzipBody = () => Promise.reject(new TypeError());

  await enterCustomer(phone, {notes: 'long '.repeat(1900)});

  await expect.poll(() => logOf(phone)).toMatch(/sync: TypeError\n +at /);
});

it('records why a book will not open', async () => {
  expect(await logOf(await phoneWithDamagedBook())).toContain(
    'opening: SyntaxError',
  );
});

it('saves a book that will not open', async () => {
  const phone = await phoneWithDamagedBook();

  expect(await copyStoredBook(phone.device.platform)).toContain('Cem');
});

it("keeps nothing of an error's message", async () => {
  const phone = await (await startTeam()).addPhone();

  phone.client.errorLog.record('screen', new Error('Ayşe\n  at Ayşe (home)'));

  expect(await logOf(phone)).not.toContain('Ayşe');
});

it('keeps a repeated fault once, also after a restart', async () => {
  const {addPhone, restart} = await startTeam();
  const phone = await addPhone();
  const fault = new RangeError();

  phone.client.errorLog.record('screen', fault);
  phone.client.errorLog.record('screen', fault);
  await logOf(phone);

  expect(await logOf(await restart(phone))).toContain('Errors recorded: 1');
});

it('records a fault while storage is full', async () => {
  const phone = await (await startTeam()).addPhone();
  phone.device.storage.isFull = true;

  phone.client.errorLog.record('screen', new RangeError());

  expect(await logOf(phone)).toContain('screen: RangeError');
});
